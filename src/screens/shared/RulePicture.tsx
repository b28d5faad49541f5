import { Thumbnail } from './Thumbnail';

interface RulePictureProps {
  ruleId: string;
  aspectRatio: number;
  isLarge?: boolean;
}

/** A decorative picture of a rule or an annex, cropped to `aspectRatio`. */
export function RulePicture({ ruleId, ...props }: RulePictureProps) {
  return <Thumbnail kind="rule" id={ruleId} {...props} />;
}
