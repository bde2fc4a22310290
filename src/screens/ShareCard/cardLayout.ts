import { createContext, use } from 'react';

export const IMAGE_WIDTH_PX = 1080;
export const IMAGE_HEIGHT_PX = 1350;

/** The card is designed in these units and drawn at any width. */
export const CARD_WIDTH = 360;
export const CARD_HEIGHT = 450;

export const CardUnitContext = createContext(1);

/** The size in points of one design unit of the enclosing card. */
export function useCardUnit(): number {
  return use(CardUnitContext);
}
