import type { MemberCategory, MemberRole } from '../../src/database/schema.generated.js';

// Every person and business here is invented.

type Profile = [
  emailName: string,
  fullName: string,
  businessName: string,
  speciality: string,
  category: MemberCategory,
];

export interface DemoChapter {
  name: string;
  city: string;
  venue: string;
  defaultWeekday: number;
  profiles: Profile[];
}

export const DEMO_ROLES: Record<string, MemberRole> = {
  meera: 'president',
  arjun: 'vp',
  farhan: 'treasury',
  lakshmi: 'superAdmin',
  zoya: 'president',
  karthik: 'president',
};

/** Days from today to the expiry date, for members whose membership has ended or ends soon. */
export const DEMO_EXPIRY_DAYS: Record<string, number> = {
  anil: -9,
  pooja: -40,
  tarun: -95,
  dev: 12,
  nisha: 24,
  sameer: 5,
};

export const DEMO_INVITED_NAMES = ['gauri', 'omkar'];

// prettier-ignore
export const DEMO_CHAPTERS: DemoChapter[] = [
  {
    name: 'Pune Pioneers', city: 'Pune', venue: 'Sahyadri Hall, Senapati Bapat Road', defaultWeekday: 4,
    profiles: [
      ['meera', 'Meera Kulkarni', 'Kulkarni Design Studio', 'Interior designer', 'services'],
      ['priya', 'Priya Nair', 'Nair Packaging', 'Printed cartons and packaging', 'manufacturing'],
      ['arjun', 'Arjun Rao', 'Rao Cloud Systems', 'Cloud and IT services', 'tech'],
      ['farhan', 'Farhan Shaikh', 'Shaikh & Co. Accountants', 'Chartered accountant', 'services'],
      ['lakshmi', 'Lakshmi Iyer', 'Iyer People Partners', 'HR and recruitment', 'services'],
      ['anil', 'Anil Verma', 'Verma Motors', 'Car dealer', 'retail'],
      ['gauri', 'Gauri Sathe', '', '', 'other'],
      ['dev', 'Dev Patel', 'Patel Sweets', 'Sweets and corporate gifting', 'retail'],
      ['simran', 'Simran Kaur', 'Kaur Events', 'Event planner', 'services'],
      ['joseph', 'Joseph Mathew', 'Deccan Logistics', 'Transport and logistics', 'services'],
      ['nisha', 'Nisha Gupta', 'Gupta Legal', 'Corporate lawyer', 'services'],
      ['sunita', 'सुनीता देशपांडे', 'देशपांडे मसाले', 'Spices and ready mixes', 'manufacturing'],
      ['venkat', 'Venkatanarasimha Subramaniam Krishnamoorthy V', 'Sri Venkateswara Precision Engineering Works', 'CNC machining', 'manufacturing'],
      ['rahul', 'Rahul Joshi', 'Joshi Wealth', 'Financial planner', 'services'],
      ['rahul.mehta', 'Rahul Mehta', 'Mehta Jewellers', 'Jeweller', 'retail'],
      ['aditi', 'Aditi Bhave', 'Bhave Architects', 'Architect', 'services'],
      ['sameer', 'Sameer Inamdar', 'Inamdar Realty', 'Commercial real estate', 'services'],
      ['kavya', 'Kavya Shetty', 'Pixelwala Digital', 'Digital marketing', 'tech'],
      ['maria', 'Maria D’Souza', 'D’Souza Bakes', 'Bakery and catering', 'retail'],
      ['harpreet', 'Harpreet Singh', 'Suryakiran Solar', 'Solar installer', 'manufacturing'],
      ['neha', 'Neha Agarwal', 'Smile Craft Dental', 'Dentist', 'services'],
      ['vikram', 'Vikram Jadhav', 'Jadhav Constructions', 'Civil contractor', 'services'],
      ['ritu', 'Ritu Malhotra', 'Far Shores Travel', 'Travel agent', 'services'],
      ['yusuf', 'Yusuf Poonawala', 'Poonawala Hardware', 'Hardware and tools', 'retail'],
      ['deepa', 'Deepa Ranade', 'Ranade Insurance Desk', 'Insurance adviser', 'services'],
      ['kunal', 'Kunal Shah', 'Tinkerbox Apps', 'Web and mobile app developer', 'tech'],
      ['shreya', 'Shreya Banerjee', 'Golden Hour Studio', 'Photographer', 'services'],
      ['mahesh', 'Mahesh Pawar', 'Pawar Offset', 'Printer', 'manufacturing'],
      ['tanvi', 'Tanvi Gokhale', 'Paithani House', 'Sarees and textiles', 'retail'],
      ['cyrus', 'Cyrus Irani', 'Watchtower Systems', 'CCTV and security systems', 'tech'],
      ['bhavna', 'Bhavna Oswal', 'Oswal Furniture', 'Office furniture', 'manufacturing'],
      ['girish', 'Girish Kamat', 'Kamat Cooling', 'Air conditioning', 'services'],
      ['isha', 'Isha Chitnis', 'Prana Yoga Works', 'Yoga and fitness trainer', 'other'],
      ['nitin', 'Nitin Salunkhe', 'Salunkhe Electricals', 'Electrical contractor', 'services'],
      ['rekha', 'Rekha Pillai', 'Pillai & Associates', 'Company secretary', 'services'],
      ['amit', 'Amit Bansal', 'Ledgerline Software', 'ERP and billing software', 'tech'],
      ['uma', 'Uma Karve', 'Karve Organic Farms', 'Organic produce', 'other'],
      ['jatin', 'Jatin Thakkar', 'Thakkar Finserve', 'Business loans', 'services'],
      ['pooja', 'Pooja Wagh', 'Wagh Opticals', 'Optician', 'retail'],
      ['tarun', 'Tarun Khanna', 'Khanna Polymers', 'Plastic moulding', 'manufacturing'],
      ['omkar', 'Omkar Lele', 'Lele Pest Care', 'Pest control', 'services'],
    ],
  },
  {
    name: 'Mumbai Harbour', city: 'Mumbai', venue: 'Seaview Banquets, Worli', defaultWeekday: 2,
    profiles: [
      ['zoya', 'Zoya Merchant', 'Merchant Exports', 'Export consultant', 'services'],
      ['hitesh', 'Hitesh Doshi', 'Doshi & Doshi', 'Chartered accountant', 'services'],
      ['renee', 'Renée Fernandes', 'Studio Renée', 'Brand and graphic designer', 'services'],
      ['sachin', 'Sachin Koli', 'Koli Cold Chain', 'Cold storage', 'services'],
      ['alka', 'Alka Sawant', 'Sawant Uniforms', 'Uniforms and garments', 'manufacturing'],
      ['imtiaz', 'Imtiaz Ansari', 'Bastion Cyber', 'Cyber security', 'tech'],
      ['payal', 'Payal Jhaveri', 'Jhaveri Lights', 'Lighting showroom', 'retail'],
      ['rohan', 'Rohan Tendolkar', 'Tendolkar IP', 'Trademark lawyer', 'services'],
    ],
  },
  {
    name: 'Chennai Marina', city: 'Chennai', venue: 'Kaveri Hall, T. Nagar', defaultWeekday: 5,
    profiles: [
      ['karthik', 'Karthik Sundaram', 'Sundaram Castings', 'Auto components', 'manufacturing'],
      ['selvi', 'செல்வி முருகன்', 'செல்வி பட்டு மையம்', 'Silk sarees', 'retail'],
      ['divya', 'Divya Raghavan', 'Kolam Analytics', 'Data analytics', 'tech'],
      ['basheer', 'Basheer Ahmed', 'Coromandel Leathers', 'Leather goods', 'manufacturing'],
      ['anitha', 'Anitha George', 'George Physio Clinic', 'Physiotherapist', 'services'],
      ['murali', 'Murali Krishnan', 'Filter & Foam', 'Coffee vending', 'retail'],
    ],
  },
];
