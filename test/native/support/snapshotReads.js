// Stands in for firebase/reads.js: evaluates a source against the snapshot that `npm test native` writes.
import { readFileSync } from 'node:fs';

export const demoSnapshot = JSON.parse(readFileSync('.build/demoSnapshot.json', 'utf8'));

export const { isDocumentSource } = jest.requireActual('../../../firebase/reads.js');

const OPERATORS = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value < operand,
  '<=': (value, operand) => value <= operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operand) => operand.includes(value),
};

function evaluateSource({ path, filters = [], order = [], limit }) {
  const sourcePath = path.join('/');
  if (isDocumentSource({ path })) return demoSnapshot.documentsByPath[sourcePath] ?? null;

  const [[orderField, direction] = ['id', 'asc']] = order;
  return Object.entries(demoSnapshot.documentsByPath)
    .filter(([documentPath, document]) => documentPath === `${sourcePath}/${document.id}`)
    .map(([, document]) => document)
    .filter((document) =>
      filters.every(([field, operator, operand]) =>
        OPERATORS[operator](document[field === '__name__' ? 'id' : field], operand),
      ),
    )
    .sort((first, second) => (first[orderField] > second[orderField] === (direction === 'desc') ? -1 : 1))
    .slice(0, limit);
}

export const fetchSource = jest.fn(async (firebase, source) => evaluateSource(source));

export const fetchPage = async (firebase, source, lastDocument) =>
  lastDocument ? [] : evaluateSource(source);

export function subscribeToSource(firebase, source, { onData }) {
  const timeoutId = setTimeout(() => onData(evaluateSource(source)));
  return () => clearTimeout(timeoutId);
}
