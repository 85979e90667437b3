// prettier-ignore
export const PROSPECT_NAMES = [
  'Sanjay Bhosale', 'Anjali Phadke', 'Manoj Tiwari', 'Fatima Sayyed', 'Prakash Shinde', 'Swati Limaye',
  'Gurpreet Gill', 'Naveen Reddy', 'Madhuri Kale', 'Thomas Kurian', 'Hemant Parekh', 'Sneha Dixit',
  'Aslam Bagwan', 'Vidya Hegde', 'Rajesh Lodha', 'Pallavi More', 'Ashok Chordia', 'Nandini Sen',
  'Kiran Gaikwad', 'Sheetal Bora', 'Dinesh Yadav', 'Radhika Oak', 'Suresh Babu', 'Tasneem Kapasi',
  'Ajay Nambiar', 'Monica Pinto', 'Vivek Saxena', 'Archana Patil', 'Behram Daruwalla', 'Geeta Raman',
  'Nikhil Kothari', 'Rupali Chavan', 'Sudhir Barve', 'Jyoti Mishra', 'Abhay Munot', 'Shalini Bose',
];

export const THANK_YOU_TEXTS = [
  'Order confirmed this morning. Thank you for the introduction!',
  'They signed after one meeting, because your word had done the selling.',
  'Advance received and work starts on Monday. Much appreciated.',
  'Exactly the kind of client I asked for. Coffee is on me.',
  'Delivered and paid in full. They are already talking about the next order.',
  'It took a few rounds on price, but we closed it. Thanks for following up with them.',
  'A lovely family to work with. Thank you for trusting me with them.',
  'My first client in this line of business, thanks to you.',
];

export const REPEAT_BUSINESS_TEXT = 'A repeat order from the client you introduced. That referral keeps paying!';

export const ONE_TO_ONE_TOPICS = [
  'Our ideal clients, and three introductions each of us can make this month.',
  'Visited the office and met the team. Saw how an order goes from enquiry to delivery.',
  'What to listen for: the remarks that mean someone needs our help.',
  'A joint offer for businesses that are moving into new premises.',
  'Went through the open referrals between us and agreed who calls whom.',
  'Goals for the year, pricing, and hiring a first salesperson.',
  'Sharing a stall at the next trade fair, and how to split the cost.',
  'Swapped our top ten client lists. Four overlaps worth a call.',
  'Practised our weekly pitches and sharpened the ask.',
  'Late payments, and the contract terms that have worked for each of us.',
  'How each business started, and who we would most like to meet.',
  'Visitors to invite for the categories that the chapter still lacks.',
];
