// Russian is commonly typed with е for ё.
const fold = (text) => text.normalize('NFC').toLowerCase().replace(/ё/g, 'е');

// On Hermes a collator is a native object that is slow to make.
const collators = new Map();

function compareBy(field, locale) {
  if (field !== 'name') return (a, b) => a[field] - b[field];
  if (!collators.has(locale)) {
    collators.set(locale, new Intl.Collator(locale, { numeric: true, sensitivity: 'accent' }));
  }
  const collator = collators.get(locale);
  return (a, b) => collator.compare(a.name, b.name);
}

/** The projects that match the search text and every filter that is on, in the chosen order. */
export function arrangeProjects(projects, { search, sort, filter, locale }) {
  const wanted = fold(search.trim());
  const [field, direction] = sort.split(':');
  const compare = compareBy(field, locale);
  const sign = direction === 'asc' ? 1 : -1;

  return projects
    .filter((project) => !filter.favorites || project.favorite)
    .filter((project) => !filter.exclusions || project.includedCount < project.frameCount)
    .filter((project) => !wanted || fold(project.name).includes(wanted))
    .sort((a, b) => sign * (compare(a, b) || a.createdAt - b.createdAt));
}
