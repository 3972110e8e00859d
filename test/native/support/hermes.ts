// Node has these and Hermes 250829098, React Native 0.86's engine, does not. What uses one must fail here too.
const missing: [object, ...string[]][] = [
  [Intl, "DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter"],
  [Intl, "supportedValuesOf"],
  [Object, "groupBy"],
  [Map, "groupBy"],
  [Array, "fromAsync"],
  [Array.prototype, "toSorted"],
  [Object.getPrototypeOf(Object.getPrototypeOf([].values())), "map", "filter", "find", "toArray"],
];

for (const [owner, ...names] of missing)
  for (const name of names) Reflect.deleteProperty(owner, name);
