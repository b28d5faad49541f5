import {
  Children,
  cloneElement,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { isolateLatinRuns, RIGHT_TO_LEFT_MARK } from '../../domain/text/isolateLatinRuns';

export function listStrings(children: ReactNode): string[] {
  return Children.toArray(children).flatMap(child =>
    isValidElement<PropsWithChildren>(child) ? listStrings(child.props.children) : String(child),
  );
}

/** Replaces the strings of `children`, in order, consuming `replacements`. */
function replaceStrings(children: ReactNode, replacements: string[]): ReactNode {
  return Children.toArray(children).map(child =>
    isValidElement<PropsWithChildren>(child)
      ? cloneElement(child, undefined, replaceStrings(child.props.children, replacements))
      : replacements.shift(),
  );
}

/**
 * Applies `isolateLatinRuns` to the text of `children` and of the spans nested in them. It adds a leading
 * mark, because Android ignores `writingDirection` and takes the direction from the first character.
 */
export function isolateChildren(children: ReactNode): ReactNode {
  if (typeof children === 'string')
    return RIGHT_TO_LEFT_MARK + isolateLatinRuns([children]).join('');
  return [RIGHT_TO_LEFT_MARK, replaceStrings(children, isolateLatinRuns(listStrings(children)))];
}
