// Expands the templates in grammar/. docs/address-parser.md describes their syntax.
import { readdirSync, readFileSync } from 'node:fs';
import { sampleBoolean, sampleItem, sampleWeighted } from './random.js';

const GRAMMAR_DIRECTORY = new URL('grammar/', import.meta.url);
const REFERENCE_PATTERN = /\{(\$?)([\w.]*)(?:\?(\d+))?\}/g;

function parseAlternative(source) {
  const [, weight = 1, template] = /^(?:([\d.]+)\* )?(.*)$/.exec(source);
  return {
    weight: Number(weight),
    value: template.replaceAll('\\n', '\n').replaceAll('\\t', '\t').replaceAll('~', ' '),
  };
}

function readRules() {
  const rulesByName = new Map();
  for (const fileName of readdirSync(GRAMMAR_DIRECTORY)) {
    let ruleName;
    for (const line of readFileSync(new URL(fileName, GRAMMAR_DIRECTORY), 'utf8')
      .split('\n')
      .filter(Boolean)) {
      const heading = /^\[([\w.]+)\]$/.exec(line);
      if (heading) {
        ruleName = heading[1];
        rulesByName.set(ruleName, []);
      } else {
        rulesByName.get(ruleName).push(...line.split(' ;; ').map(parseAlternative));
      }
    }
  }
  return rulesByName;
}

const rules = readRules();

export function hasRule(name) {
  return rules.has(name);
}

/** Returns a function that expands the templates of one example. `generators` maps further rule names to functions. */
export function createExpander(generators) {
  const sharedValues = new Map();

  function expandRule(name) {
    if (generators[name]) return generators[name](expandTemplate);
    if (!rules.has(name)) throw new Error(`Unknown grammar rule "${name}".`);
    return expandTemplate(sampleWeighted(rules.get(name)));
  }

  function expandReference(_reference, sharedMarker, name, percentage) {
    if (!name || (percentage && !sampleBoolean(percentage / 100))) return '';
    if (!sharedMarker) return expandRule(name);
    if (!sharedValues.has(name)) sharedValues.set(name, expandRule(name));
    return sharedValues.get(name);
  }

  function expandTemplate(template) {
    return template
      .replace(/[%^]/g, (symbol) => sampleItem(symbol === '%' ? '0123456789' : '123456789'))
      .replace(REFERENCE_PATTERN, expandReference);
  }

  return expandTemplate;
}
