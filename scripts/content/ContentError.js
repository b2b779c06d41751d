/** A fault in a content file. location is "path:line". */
export class ContentError extends Error {
  constructor(location, message) {
    super(`${location}: ${message}`);
    this.name = 'ContentError';
  }
}
