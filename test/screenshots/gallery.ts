import { writeFile } from 'node:fs/promises';
import { fileName } from './camera';

const STYLE = `body { margin: 24px; background: #cfd6dd; font-family: sans-serif }
div { display: flex; gap: 16px; align-items: flex-start }
img { border-radius: 16px }`;

/** Writes a page with each view's looks side by side, and returns its path. */
export async function writeGallery(folder, shots, looks) {
  const narrowFirst = looks.toSorted((a, b) => a.width - b.width || b.theme.localeCompare(a.theme));
  const rows = shots.map((shot) => {
    const pictures = narrowFirst.map((look) => `<img src="${fileName(shot, look)}" alt="">`);
    return `<h2>${shot}</h2><div>${pictures.join('')}</div>`;
  });
  const path = `${folder}/index.html`;
  await writeFile(
    path,
    `<!doctype html><title>${folder}</title><style>${STYLE}</style>${rows.join('\n')}`,
  );
  return path;
}
