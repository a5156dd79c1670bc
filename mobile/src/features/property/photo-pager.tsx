import { useState, type ReactNode, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { layoutStyles } from '../../ui/layout.ts';

interface PhotoPagerProps {
  ref?: Ref<FlatList<string>>;
  photos: string[];
  /** The visible page. The pager returns to it when its width changes. */
  index: number;
  /** Lets the keyboard scroll the pager, for pages that hold no control. */
  isFocusable?: boolean;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (index: number, pageSize: { width: number; height: number }) => ReactNode;
}

export function PhotoPager({
  ref,
  photos,
  index,
  isFocusable,
  isScrollEnabled,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View style={layoutStyles.fill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {width > 0 && (
        <FlatList
          key={width}
          ref={ref}
          horizontal
          pagingEnabled
          scrollEnabled={isScrollEnabled}
          tabIndex={isFocusable ? 0 : undefined}
          showsHorizontalScrollIndicator={false}
          data={photos}
          initialScrollIndex={index}
          initialNumToRender={2}
          windowSize={5}
          getItemLayout={(_photos, pageIndex) => ({ index: pageIndex, length: width, offset: width * pageIndex })}
          renderItem={(page) => <View style={{ width, height }}>{renderPhoto(page.index, { width, height })}</View>}
          scrollEventThrottle={16}
          onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
        />
      )}
    </View>
  );
}
