// Module hooks that edit one file's source on its way into memory. Nothing on disk changes.
let breakage;

export const initialize = (data) => {
  breakage = data;
};

export const load = async (url, context, nextLoad) => {
  const loaded = await nextLoad(url, context);
  if (!url.endsWith(breakage.file)) return loaded;
  let source = String(loaded.source);
  for (const [intact, broken] of breakage.edits) {
    if (source.split(intact).length !== 2) throw new Error(`${breakage.file} must hold this once: ${intact}`);
    source = source.replace(intact, broken);
  }
  return { ...loaded, source };
};
