/** Stands in for Lucide's icons. Their strokes are half of all views, and hidden from every query. */
export default function BlankIcon() {
  return null;
}
