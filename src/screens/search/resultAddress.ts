import type { PlaceSummary } from '../../services/api/types';
import { joinParts } from '../../utils/text';

/** Returns the full address, which tells branches apart. With `hasAreaName`, adds the area unless the address names its city. */
export function formatResultAddress(
  { address, areaName }: Pick<PlaceSummary, 'address' | 'areaName'>,
  hasAreaName: boolean,
): string {
  if (address === '') {
    return areaName;
  }
  const namesCity = address
    .split(', ')
    .slice(1)
    .some(part => areaName.includes(part));
  return joinParts([address, hasAreaName && !namesCity && areaName]);
}
