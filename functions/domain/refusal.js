/** An expected rejection of a command. `reason` is a key of the table in refusals/index.js. */
export class Refusal extends Error {
  constructor(reason, details = {}) {
    super(`Command refused: reason=${reason}`);
    this.name = 'Refusal';
    this.reason = reason;
    this.details = details;
  }
}
