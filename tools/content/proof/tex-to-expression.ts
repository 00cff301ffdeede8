const LAYOUT_COMMANDS = /\\(left|right|[bB]igg?[lr]?|displaystyle|q?quad)(?![a-zA-Z])|\\[,;:! ]|~/g;
const DECORATED_SYMBOL = /\\(?:dot|hat|vec|boldsymbol)\s*(?:\{([^{}]*)\}|(\w))/g;
/** `\frac{di}{dt}` and `\frac{d^2q}{dt^2}`, with an optional argument such as `(t)`. */
const DERIVATIVE =
  /\\d?frac\{(?:d|\\mathrm\{d\})(?:\^(2))?\s*(\\?[a-zA-Z]+(?:_\w|_(?:\\mathrm)?\{\w+\})?)(?:\(\w\))?\}\{(?:d|\\mathrm\{d\})\s*\\?([a-zA-Z]+)(?:\^2)?\}/g;
const RELATION_OPERATOR = /([=<>]|\\(?:approx|fallingdotseq|[lg]eq{0,2})(?![a-z]))/;
const TOKEN = /‹\w+›|\\[a-zA-Z]+|\\[{}]|\d+(?:\.\d+)?|\S/g;
const GREEK_LETTER =
  /^\\(var)?(alpha|beta|gamma|delta|epsilon|zeta|eta|theta|kappa|lambda|mu|nu|xi|pi|rho|sigma|tau|phi|chi|psi|omega|ell)$/i;
const FUNCTION = /^\\(sinh?|cosh?|tanh?|cot|arctan|arcsin|arccos|exp|ln|log)$/;
const CLOSING_BRACKETS: Record<string, string> = { '(': ')', '[': ']', '{': '}', '\\{': '\\}', '|': '|' };
const OPERATORS: Record<string, string> = { '\\times': '*', '\\cdot': '*', '/': '/', '\\div': '/' };

/** A recursive-descent parser from the TeX of a choice to a mathjs expression. */
class TexParser {
  private readonly openBrackets: string[] = [];

  constructor(private readonly tokens: string[]) {}

  parseAll(): string {
    const expression = this.parseSum();
    if (this.tokens.length > 0) throw new Error(`cannot evaluate TeX token "${this.tokens[0]}"`);
    return expression;
  }

  private acceptToken(token: string): boolean {
    return this.tokens[0] === token && this.tokens.shift() !== undefined;
  }

  private takeToken(): string {
    const token = this.tokens.shift();
    if (token === undefined) throw new Error('unexpected end of TeX');
    return token;
  }

  private isAtSign(): boolean {
    return this.tokens[0] === '+' || this.tokens[0] === '-';
  }

  private isAtFactor(): boolean {
    const [token] = this.tokens;
    if (token === undefined || this.isAtSign() || token in OPERATORS) return false;
    return token !== CLOSING_BRACKETS[this.openBrackets.at(-1) ?? ''];
  }

  private parseSum(): string {
    let sum = this.isAtSign() ? '' : this.parseTerm();
    while (this.isAtSign()) sum += this.takeToken() + this.parseTerm();
    return `(${sum})`;
  }

  private parseTerm(): string {
    let term = this.parseImplicitProduct();
    while (this.tokens[0] in OPERATORS) term += OPERATORS[this.takeToken()] + this.parseImplicitProduct();
    return term;
  }

  private parseImplicitProduct({ stopAtFunction = false } = {}): string {
    const factors = [this.parsePower()];
    while (this.isAtFactor() && !(stopAtFunction && FUNCTION.test(this.tokens[0])))
      factors.push(this.parsePower());
    return `(${factors.join('*')})`;
  }

  private parsePower(): string {
    const base = this.parseAtom();
    if (this.acceptToken('°')) return `(${base}*pi/180)`;
    if (this.acceptToken('†')) return `conj(${base})`;
    return this.acceptToken('^') ? `${base}^${this.parseArgument()}` : base;
  }

  /** A TeX argument without braces is one character, so `\frac12` has two arguments. */
  private splitLeadingDigit(): void {
    const [token = ''] = this.tokens;
    if (/^\d./.test(token)) this.tokens.splice(0, 1, token[0], token.slice(1));
  }

  private parseArgument(): string {
    this.splitLeadingDigit();
    return this.parseAtom();
  }

  private parseBrackets(opening: string): string {
    this.openBrackets.push(opening);
    const inner = this.parseSum();
    this.openBrackets.pop();
    if (!this.acceptToken(CLOSING_BRACKETS[opening])) throw new Error(`unclosed "${opening}"`);
    return opening === '|' ? `abs${inner}` : inner;
  }

  private parseSubscript(): string {
    this.splitLeadingDigit();
    const token = this.takeToken();
    if (token === '\\mathrm' || token === '\\text') return this.parseSubscript();
    if (token !== '{') return token.replace('\\', '');
    let name = '';
    while (!this.acceptToken('}')) name += this.parseSubscript();
    return name;
  }

  private parseSymbol(token: string): string {
    let name = token.replace(/^\\(var)?/, '');
    if (name === 'Delta' && isSymbol(this.tokens[0] ?? '')) return name + this.parseSymbol(this.takeToken());
    let primes = '';
    while (this.tokens[0] === '_' || this.tokens[0] === "'") {
      if (this.takeToken() === '_') name += `_${this.parseSubscript()}`;
      else primes += 'p';
    }
    // The argument of a function such as `i(t)` is not a factor.
    if (this.tokens[0] === '(' && isSymbol(this.tokens[1]) && this.tokens[2] === ')')
      this.tokens.splice(0, 3);
    return name + primes;
  }

  private parseFunction(token: string): string {
    const name = token.slice(1).replace('arc', 'a');
    const base = this.acceptToken('_') ? `,${this.parseArgument()}` : '';
    const exponent = this.acceptToken('^') ? this.parseArgument() : '1';
    const hasBrackets = this.tokens[0] in CLOSING_BRACKETS;
    const argument = hasBrackets ? this.parseAtom() : this.parseImplicitProduct({ stopAtFunction: true });
    const isInverse = exponent.replace(/[()]/g, '') === '-1';
    return isInverse ? `a${name}(${argument})` : `(${name}(${argument}${base})^${exponent})`;
  }

  private parseAtom(): string {
    const token = this.takeToken();
    if (/^\d/.test(token)) return token;
    if (token.startsWith('‹')) return token.slice(1, -1);
    if (token in CLOSING_BRACKETS) return this.parseBrackets(token);
    if (isSymbol(token)) return this.parseSymbol(token);
    if (FUNCTION.test(token)) return this.parseFunction(token);
    if (/^\\[dt]?frac$/.test(token)) return `(${this.parseArgument()}/${this.parseArgument()})`;
    if (token === '\\mathrm') return this.parseArgument();
    if (token === '\\sqrt') {
      const degree = this.tokens[0] === '[' ? this.parseAtom() : '2';
      return `(${this.parseArgument()}^(1/${degree}))`;
    }
    throw new Error(`cannot evaluate TeX token "${token}"`);
  }
}

function isSymbol(token: string): boolean {
  return /^[a-zA-Z]$/.test(token) || GREEK_LETTER.test(token);
}

function nameDerivative(_match: string, order = '', quantity: string, variable: string): string {
  return `‹d${order}${quantity.replace(/\\(var|mathrm)?|[{}]/g, '')}_d${variable}${order}›`;
}

function normalizeOperator(operator: string): string {
  if (operator.startsWith('\\le')) return '<=';
  if (operator.startsWith('\\ge')) return '>=';
  return operator === '<' || operator === '>' ? operator : '==';
}

/** Splits a displayed relation into the TeX of its sides and its mathjs operators. A plain formula has one side. */
export function splitTexRelation(tex: string): { sides: string[]; operators: string[] } {
  const parts = tex.split(RELATION_OPERATOR);
  return {
    sides: parts.filter((_, index) => index % 2 === 0),
    operators: parts.filter((_, index) => index % 2 === 1).map(normalizeOperator),
  };
}

/** Converts a displayed formula, or the right side of a displayed relation, to a mathjs expression. */
export function convertTexToExpression(tex: string): string {
  const rightSide = splitTexRelation(tex).sides.at(-1) ?? '';
  const normalized = rightSide
    .replace(LAYOUT_COMMANDS, ' ')
    .replace(DERIVATIVE, nameDerivative)
    .replace(DECORATED_SYMBOL, ' $1$2 ')
    .replace(/\^(\\circ|\{\\circ\})/g, '°')
    .replace(/\^(\*|\{\*\})/g, '†')
    .replace(/\^(\\prime|\{\\prime\})/g, "'");
  return new TexParser(normalized.match(TOKEN) ?? []).parseAll();
}
