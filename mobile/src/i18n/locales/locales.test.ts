import { en } from './en/index.ts';
import { es } from './es/index.ts';
import { fr } from './fr/index.ts';
import { it } from './it/index.ts';

/** Returns one "key: placeholders" line per text. Types check the keys, but no placeholder. */
function listPlaceholders(resource, key = '') {
  if (typeof resource !== 'string') {
    return Object.entries(resource)
      .flatMap(([name, child]) => listPlaceholders(child, `${key}.${name}`))
      .sort();
  }
  const placeholders = new Set(resource.match(/{{\w+/g));
  // A singular form can spell out its count.
  if (key.endsWith('_one')) placeholders.delete('{{count');
  return [`${key}: ${[...placeholders].sort().join()}`];
}

test.each(Object.entries({ es, fr, it }))(
  '%s has the keys and placeholders of en',
  (_locale, resources) => {
    expect(listPlaceholders(resources)).toEqual(listPlaceholders(en));
  },
);
