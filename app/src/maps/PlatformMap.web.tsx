import { Component, lazy, Suspense } from 'react';
import type { MapProps } from './map-types.ts';
import { OutlineMap } from './OutlineMap.tsx';

const LibreMap = lazy(() => import('./LibreMap.tsx'));

/** The outline stands in while MapLibre loads, and for good if it cannot load or the browser has no WebGL. */
export class PlatformMap extends Component<MapProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    const outline = <OutlineMap {...this.props} />;
    return this.state.failed ? (
      outline
    ) : (
      <Suspense fallback={outline}>
        <LibreMap {...this.props} />
      </Suspense>
    );
  }
}
