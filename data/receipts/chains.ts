import { splitTerms } from './receiptText';
import type { ExpenseCategory } from '../../models/records/expense';

export type Chain = { name: string; category: ExpenseCategory };

/** Large US chains, whose logos a reader often misses while their small print names them. */
const CHAIN_NAMES: Record<ExpenseCategory, string> = {
  meals: `
    McDonald's, Burger King, Wendy's, Taco Bell, KFC, Subway, Starbucks,
    Dunkin', Chipotle, Chick-fil-A, Popeyes, Arby's, Domino's, Pizza Hut,
    Papa John's, Panera Bread, Panda Express, Five Guys, In-N-Out, Shake Shack,
    Jack in the Box, Carl's Jr, Hardee's, Whataburger, Dairy Queen, Del Taco,
    Jimmy John's, Jersey Mike's, El Pollo Loco, Qdoba, Wingstop, Sweetgreen,
    Denny's, IHOP, Waffle House, Applebee's, Olive Garden, Red Lobster,
    Red Robin, Outback, Cracker Barrel, Buffalo Wild Wings, Texas Roadhouse,
    Cheesecake Factory, Tim Hortons, Peet's, Krispy Kreme, Trader Joe's,
    Whole Foods, Safeway, Kroger, Albertsons, Publix, Ralphs, Vons, Aldi,
    Wegmans, Food Lion, Winn-Dixie, ShopRite, WinCo, Chili's, TGI Fridays,
    Ruby Tuesday, Little Caesars, Sonic Drive-In, White Castle, Zaxby's,
    Raising Cane's, Bojangles, Boston Market, Quiznos, Firehouse Subs,
    Potbelly, Smashburger, Steak 'n Shake, Baskin-Robbins, Jamba Juice,
    P.F. Chang's, California Pizza Kitchen, LongHorn Steakhouse, Golden Corral,
    Bob Evans, Einstein Bros, Caribou Coffee, Dutch Bros, Pret A Manger,
    Stop & Shop, Harris Teeter, Giant Eagle, Hy-Vee, Stater Bros, King Soopers`,
  travel: `
    Chevron, Exxon, Mobil, Texaco, ARCO, Valero, Sunoco, Citgo, Conoco,
    Shell, Sinclair Oil, Speedway, Uber, Lyft, Amtrak, Greyhound, Hertz, Avis,
    Enterprise Rent-A-Car, U-Haul, Delta Air Lines, United Airlines,
    American Airlines, Southwest Airlines, Alaska Airlines, JetBlue`,
  lodging: `
    Marriott, Hilton, Hyatt, Sheraton, Westin, Holiday Inn, Hampton Inn,
    Best Western, La Quinta Inn, Comfort Inn, Days Inn, Red Roof Inn,
    DoubleTree, Embassy Suites, Residence Inn, Fairfield Inn, Quality Inn,
    Radisson, Ramada, Wyndham, Travelodge, Econo Lodge, Airbnb`,
  equipment: `
    Best Buy, Apple Store, B&H Photo, Adorama, Micro Center, Guitar Center,
    RadioShack, Harbor Freight`,
  supplies: `
    Home Depot, Lowe's, Ace Hardware, True Value, Menards, Staples,
    Office Depot, OfficeMax, Michaels Stores, Hobby Lobby, Sherwin-Williams, AutoZone,
    FedEx, UPS Store, USPS, Walmart, Target, Costco, Sam's Club, Dollar Tree,
    Dollar General, Family Dollar, Tractor Supply, O'Reilly Auto, Advance Auto`,
  other: `
    CVS, Walgreens, Rite Aid, Kohl's, Macy's, JCPenney, Nordstrom, Sears,
    Kmart, Ross, Marshalls, TJ Maxx, Old Navy, Goodwill, Salvation Army,
    Barnes & Noble, GameStop, PetSmart, Petco, Toys R Us, IKEA, Dillard's,
    Bed Bath & Beyond, Bath & Body Works, HomeGoods, Big Lots, Sephora`,
};

export const CHAINS: Chain[] = Object.entries(CHAIN_NAMES).flatMap(
  ([category, names]) =>
    splitTerms(names).map(name => ({
      name,
      category: category as ExpenseCategory,
    })),
);
