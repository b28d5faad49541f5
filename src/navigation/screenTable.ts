import type { ReactNode } from 'react';
import type { DataKind } from '../store/persistence/storageFormat';

interface ScreenEntry {
  /** Metro inlines imports, so a screen's modules load when this is first called. */
  getComponent(): (props: never) => ReactNode;
  /** Hides the tab bar, for a task that should not be left by accident. */
  isFullScreen?: boolean;
  /** The screen mounts only when the deferred values of this kind have loaded. */
  awaitedData?: DataKind;
}

/** The screens of a stack by route name. The first is the stack's initial route. */
export type ScreenTable = Record<string, ScreenEntry>;

type ParamsOf<Component> = Component extends (props: infer Props) => unknown
  ? Props extends { route: { params: infer Params } }
    ? Params
    : undefined
  : never;

/** Derives each route's parameters from the `StaticScreenProps` of its screen. */
export type ParamListOf<Table extends ScreenTable> = {
  [Name in keyof Table]: ParamsOf<ReturnType<Table[Name]['getComponent']>>;
};
