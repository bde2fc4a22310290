import { AppText, type AppTextProps } from '../../components/AppText';
import { useCardUnit } from './cardLayout';

/** AppText whose `size` is in the card's design units. */
export function CardText({ size, ...textProps }: AppTextProps & { size: number }) {
  return <AppText size={size * useCardUnit()} {...textProps} />;
}
