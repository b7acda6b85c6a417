// The scoring rules of a QTI item: which responses earn what, and which feedback each shows.
import { childOf, childrenOf, descendantsOf, textOf, type XmlElement } from '../../containers';
import { numberIn } from '../scored-answers';

export interface Rule {
  /** The values that it asks for, each with the response that must have it. */
  wanted: { response: string; value: string; isExact: boolean }[];
  /** Its bounds on a number. */
  low?: number;
  high?: number;
  /** Left out where the rule sets none. */
  score?: number;
  feedback: string[];
}

function addTests(element: XmlElement, rule: Rule): void {
  const { name, attributes } = element;
  const value = textOf(element).trim();
  if (/^var(?:equal|substring)$/.test(name)) {
    if (value)
      rule.wanted.push({
        response: attributes.respident ?? '',
        value,
        isExact: /^yes$/i.test(attributes.case ?? ''),
      });
  } else if (name.startsWith('vargt')) rule.low = numberIn(value);
  else if (name.startsWith('varlt')) rule.high = numberIn(value);
  else if (name !== 'not') for (const child of childrenOf(element)) addTests(child, rule);
}

/** Brightspace counts wrong picks in a variable of their own, and Blackboard writes the full score by name. */
function scoreOf(setting: XmlElement): number {
  const { action = '', varname = '', variablename = varname } = setting.attributes;
  const value = textOf(setting).trim();
  const score = /max$/i.test(value) ? 100 : numberIn(value) || 0;
  return /subtract/i.test(action) || /incorrect/i.test(variablename) ? -score : score;
}

export function rulesOf(item: XmlElement): Rule[] {
  return descendantsOf(item, 'respcondition').map((condition) => {
    const scores = childrenOf(condition, 'setvar').map(scoreOf);
    const rule: Rule = {
      wanted: [],
      score: scores.length > 0 ? scores.reduce((sum, score) => sum + score) : undefined,
      feedback: childrenOf(condition, 'displayfeedback').map(({ attributes }) => attributes.linkrefid ?? ''),
    };
    const tests = childOf(condition, 'conditionvar');
    if (tests) addTests(tests, rule);
    return rule;
  });
}
