import clsx from 'clsx';
import { View } from 'react-native';

import { Typography } from './Typography';

interface SectionHeadingProps {
  title: string;
  note?: string;
  className?: string;
}

export function SectionHeading({
  title,
  note,
  className,
}: SectionHeadingProps) {
  return (
    <View
      className={clsx(
        'flex-row flex-wrap items-center justify-between gap-x-3',
        className,
      )}
    >
      <Typography role="heading" variant="heading" className="shrink">
        {title}
      </Typography>
      {note ? (
        <Typography variant="footnote" color="textMuted" className="shrink">
          {note}
        </Typography>
      ) : null}
    </View>
  );
}
