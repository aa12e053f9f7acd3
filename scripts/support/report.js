const lineOf = (cells) => `| ${cells.join(' | ')} |`;

/** Returns `addRow(cellsByHeading)`, which prints the next row of a Markdown table. */
export function startTable(title) {
  let started = false;
  return function addRow(cells) {
    const headings = Object.keys(cells);
    if (!started) {
      console.log(`\n### ${title}\n\n${lineOf(headings)}\n${lineOf(headings.map(() => '---'))}`);
    }
    started = true;
    console.log(lineOf(Object.values(cells)));
  };
}

export const inSeconds = (seconds) => `${seconds.toFixed(2)} s`;
export const inMegabytes = (bytes) => `${(bytes / 2 ** 20).toFixed(1)} MB`;
