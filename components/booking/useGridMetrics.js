import { useWindowDimensions } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout.js';

export const MAX_GRID_FONT_SCALE = 1.5;
export const CELL_GAP = 6;

const TIME_LABEL_WIDTH = 48;
const MIN_COLUMN_WIDTH = 88;
const CELL_HEIGHT = 50;

/** Returns the grid's sizes. They grow with the system font, and a few courts share the whole width. */
export function useGridMetrics(courtCount) {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_GRID_FONT_SCALE);
  const timeColumnWidth = PAGE_PADDING + TIME_LABEL_WIDTH * scale;
  const availableWidth = width - timeColumnWidth - PAGE_PADDING + CELL_GAP;
  const columnWidth = Math.max(MIN_COLUMN_WIDTH * scale, Math.floor(availableWidth / courtCount));
  return {
    timeColumnWidth,
    columnWidth,
    cellHeight: CELL_HEIGHT * scale,
    visibleColumnCount: Math.ceil((width - timeColumnWidth) / columnWidth),
  };
}
