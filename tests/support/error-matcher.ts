/** Matches a `DomainError` in `toThrow`. */
export function matchError(code, details = {}) {
  return expect.objectContaining({ code, details: expect.objectContaining(details) });
}
