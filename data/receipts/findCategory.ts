import { sumBy } from '../../utils/arithmetic';
import { sortBy } from '../../utils/collections';
import { containsKeyword, splitTerms, toSearchableText } from './receiptText';
import type { Row } from './groupIntoRows';
import type { ExpenseCategory } from '../../models/records/expense';

/** The weight of a keyword in the merchant's name; one elsewhere has a weight of 1. */
const MERCHANT_WEIGHT = 3;

const KEYWORDS: Record<ExpenseCategory, string> = {
  meals: `
    restaurant, cafe, grill, grille, bar, pub, tavern, diner, bistro, deli,
    bakery, kitchen, cuisine, pizzeria, taqueria, trattoria, cantina, steakhouse,
    brewing, brewery, buffet, bbq, eatery, catering, ice cream, server, table,
    tbl, guest, gst, chk, gratuity, dine in, dining, eat in, take out, to go,
    drive thru, carry out, breakfast, brunch, lunch, dinner, entree, combo, meal,
    food, beverage, drink, coffee, latte, espresso, tea, soda, coke, juice,
    lemonade, beer, wine, burger, fries, pizza, taco, burrito, sandwich, salad,
    soup, sushi, roll, noodle, rice, pasta, chicken, beef, pork, steak, shrimp,
    fish, bacon, egg, cheese, bagel, donut, cookie, tip, bartender, party of,
    appetizer, dessert, pancake, omelet, waffle, toast, wing, rib, lamb, turkey,
    salmon, tuna, crab, lobster, oyster, seafood, curry, ramen, pho, dumpling,
    teriyaki, enchilada, quesadilla, nacho, margarita, martini, cocktail, draft,
    pepsi, sprite, smoothie, cappuccino, mocha, yogurt, muffin, croissant,
    ristorante, grocery, supermarket, produce, milk, bread`,
  travel: `
    fuel, gas, gasoline, unleaded, unlead, diesel, pump, gal, gallon, price/g,
    shell oil, car wash, parking, garage, valet, toll, taxi, cab, fare, medallion,
    transit, metro, airline, airways, flight, baggage, boarding, rent a car,
    car rental, ride, riding, kwh`,
  lodging: `
    hotel, motel, inn, suites, resort, lodge, lodging, hostel, folio, room,
    room charge, room rate, occupancy, night, arrival, departure, check out`,
  equipment: `
    camera, lens, tripod, electronics, computer, laptop, monitor, printer,
    hard drive, ssd, usb, hdmi, microphone, headphone, audio, serial, tool,
    drill, equipment`,
  supplies: `
    hardware, lumber, supply, supplies, stationery, office, paper, ink, toner,
    envelope, postage, postal, shipping, tape, gaffer, batteries, battery, paint, screw,
    bolt, glue, marker`,
  other: `
    pharmacy, apparel, clothing, shoes, shirt, dress, thrift, salon, barber,
    cleaners, laundry, cinema, theatre, admission, books, toys`,
};

/** Returns the category with the most keywords, the first listed on a tie, or `null` for none. */
export function findCategory(
  rows: Row[],
  merchant: string | null,
): ExpenseCategory | null {
  const merchantText = toSearchableText(merchant ?? '');
  const fullText = toSearchableText(rows.map(row => row.text).join(' '));
  const scores = Object.entries(KEYWORDS).map(([category, keywords]) => ({
    category: category as ExpenseCategory,
    score: sumBy(splitTerms(keywords).map(toSearchableText), keyword =>
      containsKeyword(merchantText, keyword)
        ? MERCHANT_WEIGHT
        : Number(containsKeyword(fullText, keyword)),
    ),
  }));
  const [best] = sortBy(scores, ({ score }) => -score);
  return best?.score ? best.category : null;
}
