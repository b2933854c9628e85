// Reads one search a line from standard input and prints its top results as one JSON array a line.
import { createInterface } from 'node:readline';
import { searchGuide } from '../../utils/guide/search.js';

const RESULT_COUNT = 3;

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  const articles = searchGuide(line).slice(0, RESULT_COUNT);
  console.log(JSON.stringify(articles.map(({ title, body }) => ({ title, body }))));
}
