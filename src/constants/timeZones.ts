export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

/** The chapter form's choices, because Hermes cannot list time zones. The API takes any IANA name. */
export const TIME_ZONE_LABELS = {
  [DEFAULT_TIME_ZONE]: 'India',
  'Australia/Perth': 'Australia, Perth',
  'Australia/Sydney': 'Australia, Sydney and Melbourne',
  'Asia/Dhaka': 'Bangladesh',
  'Europe/Berlin': 'Central Europe',
  'Asia/Hong_Kong': 'Hong Kong and China',
  'Asia/Tokyo': 'Japan',
  'Africa/Nairobi': 'Kenya, Tanzania and Uganda',
  'Indian/Mauritius': 'Mauritius',
  'Asia/Kathmandu': 'Nepal',
  'Pacific/Auckland': 'New Zealand',
  'Africa/Lagos': 'Nigeria',
  'Asia/Riyadh': 'Saudi Arabia, Qatar, Kuwait and Bahrain',
  'Asia/Singapore': 'Singapore and Malaysia',
  'Africa/Johannesburg': 'South Africa',
  'Asia/Colombo': 'Sri Lanka',
  'Asia/Bangkok': 'Thailand and Vietnam',
  'Asia/Dubai': 'UAE and Oman',
  'Europe/London': 'United Kingdom',
  'America/Chicago': 'US and Canada, Central',
  'America/New_York': 'US and Canada, Eastern',
  'America/Denver': 'US and Canada, Mountain',
  'America/Los_Angeles': 'US and Canada, Pacific',
};
