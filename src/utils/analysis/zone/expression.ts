/** Evaluates the arithmetic of the band-path table: integers, variables, + − * / and parentheses. */

export function evaluateExpression(expression: string, variables: Readonly<Record<string, number>>): number {
  const tokens = expression.match(/\w+|\S/g) ?? [];
  let index = 0;

  function readFactor(): number {
    const token = tokens[index++];
    if (token === '-') return -readFactor();
    if (token === '(') {
      const value = readSum();
      index++;
      return value;
    }
    const value = variables[token] ?? Number(token);
    if (Number.isNaN(value)) throw new SyntaxError(`unexpected token "${token}" in expression "${expression}"`);
    return value;
  }

  function readProduct(): number {
    let value = readFactor();
    while (tokens[index] === '*' || tokens[index] === '/') {
      value = tokens[index++] === '*' ? value * readFactor() : value / readFactor();
    }
    return value;
  }

  function readSum(): number {
    let value = readProduct();
    while (tokens[index] === '+' || tokens[index] === '-') {
      value = tokens[index++] === '+' ? value + readProduct() : value - readProduct();
    }
    return value;
  }

  return readSum();
}
