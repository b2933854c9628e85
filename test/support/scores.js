const SET_PATTERN = /^(\d+)-(\d+)(?:\((\d+)-(\d+)\))?$/;

/** Parses '6-4 7-6(7-5) 1-0(10-8)' into stored sets. */
export const parseSets = (score) =>
  score.split(' ').map((set) => {
    const [a, b, tbA, tbB] = SET_PATTERN.exec(set)
      .slice(1)
      .map((digits) => (digits === undefined ? null : Number(digits)));
    return { a, b, tbA, tbB };
  });
