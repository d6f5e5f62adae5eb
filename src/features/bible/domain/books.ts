/** By OSIS id, in canonical order. */
export const BOOKS = {
  Gen: { name: 'Genesis', chapterCount: 50 },
  Exod: { name: 'Exodus', chapterCount: 40 },
  Lev: { name: 'Leviticus', chapterCount: 27 },
  Num: { name: 'Numbers', chapterCount: 36 },
  Deut: { name: 'Deuteronomy', chapterCount: 34 },
  Josh: { name: 'Joshua', chapterCount: 24 },
  Judg: { name: 'Judges', chapterCount: 21 },
  Ruth: { name: 'Ruth', chapterCount: 4 },
  '1Sam': { name: '1 Samuel', chapterCount: 31 },
  '2Sam': { name: '2 Samuel', chapterCount: 24 },
  '1Kgs': { name: '1 Kings', chapterCount: 22 },
  '2Kgs': { name: '2 Kings', chapterCount: 25 },
  '1Chr': { name: '1 Chronicles', chapterCount: 29 },
  '2Chr': { name: '2 Chronicles', chapterCount: 36 },
  Ezra: { name: 'Ezra', chapterCount: 10 },
  Neh: { name: 'Nehemiah', chapterCount: 13 },
  Esth: { name: 'Esther', chapterCount: 10 },
  Job: { name: 'Job', chapterCount: 42 },
  Ps: { name: 'Psalms', chapterCount: 150 },
  Prov: { name: 'Proverbs', chapterCount: 31 },
  Eccl: { name: 'Ecclesiastes', chapterCount: 12 },
  Song: { name: 'Song of Solomon', chapterCount: 8 },
  Isa: { name: 'Isaiah', chapterCount: 66 },
  Jer: { name: 'Jeremiah', chapterCount: 52 },
  Lam: { name: 'Lamentations', chapterCount: 5 },
  Ezek: { name: 'Ezekiel', chapterCount: 48 },
  Dan: { name: 'Daniel', chapterCount: 12 },
  Hos: { name: 'Hosea', chapterCount: 14 },
  Joel: { name: 'Joel', chapterCount: 3 },
  Amos: { name: 'Amos', chapterCount: 9 },
  Obad: { name: 'Obadiah', chapterCount: 1 },
  Jonah: { name: 'Jonah', chapterCount: 4 },
  Mic: { name: 'Micah', chapterCount: 7 },
  Nah: { name: 'Nahum', chapterCount: 3 },
  Hab: { name: 'Habakkuk', chapterCount: 3 },
  Zeph: { name: 'Zephaniah', chapterCount: 3 },
  Hag: { name: 'Haggai', chapterCount: 2 },
  Zech: { name: 'Zechariah', chapterCount: 14 },
  Mal: { name: 'Malachi', chapterCount: 4 },
  Matt: { name: 'Matthew', chapterCount: 28 },
  Mark: { name: 'Mark', chapterCount: 16 },
  Luke: { name: 'Luke', chapterCount: 24 },
  John: { name: 'John', chapterCount: 21 },
  Acts: { name: 'Acts', chapterCount: 28 },
  Rom: { name: 'Romans', chapterCount: 16 },
  '1Cor': { name: '1 Corinthians', chapterCount: 16 },
  '2Cor': { name: '2 Corinthians', chapterCount: 13 },
  Gal: { name: 'Galatians', chapterCount: 6 },
  Eph: { name: 'Ephesians', chapterCount: 6 },
  Phil: { name: 'Philippians', chapterCount: 4 },
  Col: { name: 'Colossians', chapterCount: 4 },
  '1Thess': { name: '1 Thessalonians', chapterCount: 5 },
  '2Thess': { name: '2 Thessalonians', chapterCount: 3 },
  '1Tim': { name: '1 Timothy', chapterCount: 6 },
  '2Tim': { name: '2 Timothy', chapterCount: 4 },
  Titus: { name: 'Titus', chapterCount: 3 },
  Phlm: { name: 'Philemon', chapterCount: 1 },
  Heb: { name: 'Hebrews', chapterCount: 13 },
  Jas: { name: 'James', chapterCount: 5 },
  '1Pet': { name: '1 Peter', chapterCount: 5 },
  '2Pet': { name: '2 Peter', chapterCount: 3 },
  '1John': { name: '1 John', chapterCount: 5 },
  '2John': { name: '2 John', chapterCount: 1 },
  '3John': { name: '3 John', chapterCount: 1 },
  Jude: { name: 'Jude', chapterCount: 1 },
  Rev: { name: 'Revelation', chapterCount: 22 },
};

export type BookId = keyof typeof BOOKS;
export type Testament = 'old' | 'new';

export const BOOK_IDS = Object.keys(BOOKS) as BookId[];

export function isBookId(value: string): value is BookId {
  return Object.hasOwn(BOOKS, value);
}

export function getTestament(book: BookId): Testament {
  return BOOK_IDS.indexOf(book) < BOOK_IDS.indexOf('Matt') ? 'old' : 'new';
}

export const TESTAMENT_OPTIONS = [
  { value: 'old', label: 'Old Testament' },
  { value: 'new', label: 'New Testament' },
] as const;
