const OVERSIZED_ARRAY_LENGTH = 5000;

/** Returns `[description, replacement]` pairs that no schema may accept in place of `value`. */
function listMalformedValues(fieldName, value) {
  if (Array.isArray(value)) {
    return [
      ['mistyped', 'text'],
      ['oversized', Array(OVERSIZED_ARRAY_LENGTH).fill(value[0] ?? 'x')],
    ];
  }
  const malformedValues = [['mistyped', [[]]]];
  if (typeof value === 'number') malformedValues.push(['oversized', 1e18]);
  if (typeof value === 'string') malformedValues.push(['oversized', 'x'.repeat(100_000)]);
  if (/(^id|Id|Ids)$/.test(fieldName)) malformedValues.push(['with a slash', `${value}/nested/id`]);
  return malformedValues;
}

function listMalformedCopies(container, containerName) {
  const isArray = Array.isArray(container);
  const entries = isArray ? Object.entries(container).slice(0, 1) : Object.entries(container);
  return entries.flatMap(([key, value]) => {
    const fieldName = isArray ? containerName : key;
    const nestedCopies = value && typeof value === 'object' ? listMalformedCopies(value, fieldName) : [];
    return [...listMalformedValues(fieldName, value), ...nestedCopies].map(([description, replacement]) => [
      `${key} ${description}`,
      isArray ? container.with(0, replacement) : { ...container, [key]: replacement },
    ]);
  });
}

/** Returns `[description, data]` pairs, each a copy of `validData` with one field missing or malformed. */
export function listMalformedInputs(validData, optionalFields = []) {
  const incompleteCopies = Object.keys(validData)
    .filter((fieldName) => !optionalFields.includes(fieldName))
    .map((fieldName) => [`${fieldName} missing`, { ...validData, [fieldName]: undefined }]);
  return [...incompleteCopies, ...listMalformedCopies(validData)];
}
