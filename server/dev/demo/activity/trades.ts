import type { DemoMember } from '../context.js';

type TradeRow = [typicalAmountInr: number, ...needs: string[]];

// prettier-ignore
const TRADES_BY_SPECIALITY: Record<string, TradeRow> = {
  'Printed cartons and packaging': [260_000, '20,000 printed cartons a month for a new snack brand', 'Rigid gift boxes for a festive hamper range', 'Export-grade corrugated boxes for mangoes', 'Mono cartons for six skincare products', 'Food-safe takeaway boxes for a cloud kitchen', 'Mailer boxes for an online saree store'],
  'Cloud and IT services': [290_000, 'Move a 60-person firm’s email and files to the cloud', 'Annual IT support for three branch offices', 'Backup and disaster recovery for a diagnostic lab', 'Office Wi-Fi and firewall for a new floor', 'Cut a start-up’s monthly hosting bill'],
  'Chartered accountant': [70_000, 'GST returns and bookkeeping for a trading firm', 'Statutory audit of a private limited company', 'Reply to an income tax notice within the month', 'Capital gains advice for an NRI selling a flat', 'Project report for a bank loan'],
  'HR and recruitment': [140_000, 'Hire a plant head and two supervisors', 'HR policies and payroll for 45 staff', 'Ten field sales executives by next quarter'],
  'Car dealer': [900_000, 'A seven-seater for the family, with an exchange', 'Two hatchbacks for the sales team', 'An electric car on a company lease'],
  'Sweets and corporate gifting': [80_000, '400 gift boxes for clients and staff', 'Sweets for a wedding of 700 guests', 'Welcome hampers for new joiners, every month'],
  'Event planner': [350_000, 'Dealer meet for 150 people in Lonavala', 'A company’s 25th anniversary evening', 'Sangeet and reception for a daughter’s wedding'],
  'Transport and logistics': [160_000, 'Weekly part loads from Chakan to Bengaluru', 'Shift a 40-seat office over a weekend', '5,000 sq ft of warehouse space near Wagholi'],
  'Corporate lawyer': [90_000, 'Shareholders’ agreement for three founders', 'Review of a franchise contract', 'Recover dues from a distributor'],
  'Spices and ready mixes': [45_000, 'Monthly masala supply for a hostel canteen', 'Private-label goda masala for a grocery chain', 'Ready mixes for a store in Dubai'],
  'CNC machining': [420_000, '2,000 turned shafts a month, to 10 microns', 'Prototype housings for a pump maker', 'Jigs and fixtures for a new assembly line'],
  'Financial planner': [50_000, 'Retirement plan for a doctor couple', 'Invest the proceeds of a land sale', 'Education fund for two children'],
  'Jeweller': [300_000, 'A bridal set in antique gold', '100 silver coins with a company logo', 'A solitaire for a tenth anniversary'],
  'Architect': [380_000, 'A farmhouse on two acres near Mulshi', 'Redevelopment plan for a 24-flat society', 'A new wing for a primary school'],
  'Commercial real estate': [280_000, '3,000 sq ft of office space on lease in Baner', 'A corner shop for a pharmacy in Kothrud', 'An industrial plot near Talegaon'],
  'Digital marketing': [110_000, 'Lead campaign for a housing project', 'Social media for a restaurant launch', 'Search ranking for an exporter’s website'],
  'Bakery and catering': [40_000, 'Lunch for a two-day conference of 120', 'A three-tier wedding cake', 'Daily snacks for an office pantry'],
  'Solar installer': [480_000, '40 kW rooftop system for a factory shed', 'Solar for a society’s lifts and pumps', '5 kW for a bungalow, with the subsidy paperwork'],
  'Dentist': [45_000, 'Clear aligners for a teenager', 'Two implants for a senior citizen', 'A dental check-up camp for 80 employees'],
  'Civil contractor': [750_000, 'A 6,000 sq ft factory extension', 'Waterproofing and repairs for four buildings', 'Compound wall and road for a plotted layout'],
  'Travel agent': [240_000, 'Incentive trip to Vietnam for 20 dealers', 'Ten days in Europe for a family of five', 'Flights and visas for a trade fair'],
  'Hardware and tools': [60_000, 'Door fittings for a 48-flat project', 'Power tools for a new workshop', 'A yearly rate contract for fasteners'],
  'Insurance adviser': [85_000, 'Group health cover for 70 employees', 'Fire and stock cover for a godown', 'Term plans for two business partners'],
  'Web and mobile app developer': [320_000, 'An ordering app for 200 retailers', 'Online booking for a chain of clinics', 'Rebuild a slow online store'],
  'Photographer': [65_000, 'Catalogue shoot of 150 products', 'A two-day wedding in Nashik', 'Portraits of a leadership team'],
  'Printer': [55_000, '5,000 brochures before an exhibition', 'Annual report, 300 copies', 'Diaries and calendars for dealers'],
  'Sarees and textiles': [75_000, 'Paithanis for a wedding party of twelve', 'Uniform sarees for hotel front-desk staff', 'Silk stoles as gifts for overseas guests'],
  'CCTV and security systems': [130_000, '32 cameras for a warehouse', 'Video door phones for a housing society', 'Biometric access for two offices'],
  'Office furniture': [290_000, '60 workstations and chairs', 'A boardroom table for sixteen', 'Library shelves for a college'],
  'Air conditioning': [210_000, 'VRF system for a three-storey showroom', 'Maintenance contract for 45 split units', 'Precision cooling for a server room'],
  'Yoga and fitness trainer': [25_000, 'Weekly yoga at an IT company', 'Home sessions for back pain', 'A wellness day for teachers'],
  'Electrical contractor': [230_000, 'Wiring and panels for a new restaurant', 'Load increase and safety audit for a press shop', 'Car chargers in an office basement'],
  'Company secretary': [35_000, 'Convert a partnership into an LLP', 'Three years of overdue company filings', 'Share allotment after a funding round'],
  'ERP and billing software': [150_000, 'Billing and stock for four retail outlets', 'Production planning for a foundry', 'E-invoicing for a wholesaler'],
  'Organic produce': [30_000, 'Weekly vegetables for a café', 'Alphonso boxes as client gifts', 'A weekend stall at a large society'],
  'Business loans': [120_000, 'Machinery loan for a second laser cutter', 'A higher working capital limit', 'Loan against property to open a branch'],
  'Optician': [25_000, 'Prescription safety glasses for 40 operators', 'Progressive lenses for both parents', 'Eye tests for school bus drivers'],
  'Plastic moulding': [270_000, 'Mould and first run of a bottle cap', 'Enclosures for a smart meter', 'Crates for a dairy'],
  'Export consultant': [95_000, 'First export order to Kenya, start to finish', 'Buyers in the Gulf for processed foods', 'Claim two years of export incentives'],
  'Brand and graphic designer': [125_000, 'Name, logo and packs for a tea brand', 'A new identity for a family business', 'An investor presentation'],
  'Cold storage': [180_000, '30 tonnes of frozen peas for six months', 'Reefer deliveries for an ice cream maker', 'Storage for imported apples'],
  'Uniforms and garments': [140_000, 'Uniforms for 600 school students', 'Scrubs for a new hospital', 'Polo shirts for a marathon'],
  'Cyber security': [200_000, 'Security audit for a co-operative bank', 'ISO 27001 readiness in four months', 'Phishing training for 150 staff'],
  'Lighting showroom': [170_000, 'Lighting for a sea-facing duplex', 'Chandeliers for a banquet hall', 'Track lights for a boutique'],
  'Trademark lawyer': [40_000, 'Register a brand in three classes', 'Stop a copycat on a marketplace', 'Reply to a trademark objection'],
  'Auto components': [520_000, 'A second source for brake drum castings', 'Aluminium housings for an e-scooter', 'Spare brackets for a tractor dealer'],
  'Silk sarees': [90_000, 'Kanchipuram sarees for a wedding', 'Wholesale stock for a new boutique', 'Silk shawls for a felicitation'],
  'Data analytics': [230_000, 'Sales dashboards for 30 stores', 'Demand forecast for a dairy', 'Clean up ten years of customer data'],
  'Leather goods': [110_000, '250 laptop bags for a conference', 'Private-label wallets for an online brand', 'Menu folders for a hotel'],
  'Physiotherapist': [20_000, 'Home visits after a knee replacement', 'Posture workshop for a call centre', 'Shoulder rehabilitation for a young bowler'],
  'Coffee vending': [60_000, 'Filter coffee machines for three floors', 'A coffee counter in a hospital lobby', 'Coffee for a week-long trade fair'],
};

/** What prospects ask of `member`, and what such an order is typically worth. */
export function getTrade({ speciality }: DemoMember): { typicalAmountInr: number; needs: string[] } {
  const trade = TRADES_BY_SPECIALITY[speciality];
  if (!trade) throw new Error(`No demo trade has speciality "${speciality}"`);
  const [typicalAmountInr, ...needs] = trade;
  return { typicalAmountInr, needs };
}
