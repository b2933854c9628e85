// `deadlines` maps a stored status to `{ field, nextStatus }`.

export function getDeadline(record, deadlines) {
  const rule = deadlines[record.status];
  return rule ? record[rule.field] : null;
}

export function getStatusAt(record, deadlines, now) {
  const deadline = getDeadline(record, deadlines);
  return deadline !== null && now > deadline ? deadlines[record.status].nextStatus : record.status;
}
