import { create } from 'twrnc';
import { palette } from './palette.js';

export const tw = create({ theme: { colors: palette } });
