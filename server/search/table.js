// Listings lie scattered over the heap, where fetching one takes ten times as long as testing it.
// So each leaf of a tree copies what is tested into a table: a few arrays, read front to back.

const WIDTH = 12;

const numbersOf = (listing, closedFrom) => [
  listing.x,
  listing.y,
  listing.z,
  listing.seq,
  listing.priceOrePerHour,
  listing.platformFeePct,
  Number(listing.hasCharger),
  Number(listing.instantBook),
  listing.maxLengthCm,
  listing.maxHeightCm,
  closedFrom,
  closedFrom + listing.closed.length,
];

export function tableOf(listings) {
  let closedFrom = WIDTH * listings.length;
  const numbers = new Float64Array(
    listings.reduce((n, { closed }) => n + closed.length, closedFrom),
  );
  listings.forEach((listing, index) => {
    numbers.set(numbersOf(listing, closedFrom), WIDTH * index);
    numbers.set(listing.closed, closedFrom);
    closedFrom += listing.closed.length;
  });
  return {
    listings,
    numbers,
    cards: listings.map((listing) => listing.card),
    weeks: listings.map((listing) => listing.week),
    periods: listings.map((listing) => listing.periods),
    holds: listings.map((listing) => listing.holds),
  };
}

/** One listing of a table, with the listing's own field names. */
export class Row {
  constructor(table, index) {
    this.table = table;
    this.numbers = table.numbers;
    this.moveTo(index);
  }

  moveTo(index) {
    this.index = index;
    this.at = WIDTH * index;
  }

  get listing() {
    return this.table.listings[this.index];
  }
  get card() {
    return this.table.cards[this.index];
  }
  get week() {
    return this.table.weeks[this.index];
  }
  get periods() {
    return this.table.periods[this.index];
  }
  get holds() {
    return this.table.holds[this.index];
  }
  get x() {
    return this.numbers[this.at];
  }
  get y() {
    return this.numbers[this.at + 1];
  }
  get z() {
    return this.numbers[this.at + 2];
  }
  get seq() {
    return this.numbers[this.at + 3];
  }
  get priceOrePerHour() {
    return this.numbers[this.at + 4];
  }
  get platformFeePct() {
    return this.numbers[this.at + 5];
  }
  get hasCharger() {
    return this.numbers[this.at + 6] === 1;
  }
  get instantBook() {
    return this.numbers[this.at + 7] === 1;
  }
  get maxLengthCm() {
    return this.numbers[this.at + 8];
  }
  get maxHeightCm() {
    return this.numbers[this.at + 9];
  }

  isClosedDuring({ start, end }) {
    const { numbers, at } = this;
    for (let i = numbers[at + 10] | 0; i < numbers[at + 11] && numbers[i] < end; i += 2) {
      if (numbers[i + 1] > start) return true;
    }
    return false;
  }
}
