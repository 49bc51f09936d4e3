import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { HostInstance, ScrollViewInstance } from 'react-native';
import { space } from '../design/theme.ts';
import type { Draft } from './draft.ts';

/** Brings the first field at fault into view. One without an anchor is at the top of the form. */
export function useFaultScrolling() {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const anchors = useRef(new Map<string, HostInstance | null>());
  const scrollTo = (y: number) => scrollRef.current?.scrollTo({ y: Math.max(0, y - space.m), animated: false });
  return {
    scrollRef,
    anchor: (field: keyof Draft) => (view: HostInstance | null) => void anchors.current.set(field, view),
    showFault(errors: FieldErrors<Draft>) {
      const view = anchors.current.get(Object.keys(errors)[0] ?? '');
      const content = scrollRef.current?.getInnerViewRef();
      if (view && content) view.measureLayout(content, (_x, y) => scrollTo(y));
      else scrollTo(0);
    },
  };
}
