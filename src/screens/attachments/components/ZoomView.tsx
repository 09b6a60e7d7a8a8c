import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useStyles} from './attachments.styles';

/** Enlarges its child by `scale` around the centre, and scrolls in both directions. */
export function ZoomView({
  scale,
  children,
}: {
  scale: number;
  children: ReactNode;
}) {
  const styles = useStyles();
  const verticalRef = useRef<ScrollView>(null);
  const horizontalRef = useRef<ScrollView>(null);
  const [{width, height}, setSize] = useState({width: 0, height: 0});

  function centerContent() {
    verticalRef.current?.scrollTo({
      y: (height * (scale - 1)) / 2,
      animated: false,
    });
    horizontalRef.current?.scrollTo({
      x: (width * (scale - 1)) / 2,
      animated: false,
    });
  }

  return (
    <View
      style={styles.fill}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      <ScrollView ref={verticalRef} tabIndex={0} scrollEnabled={scale > 1}>
        <ScrollView
          ref={horizontalRef}
          horizontal
          tabIndex={0}
          scrollEnabled={scale > 1}
          onContentSizeChange={centerContent}>
          <View style={{width: width * scale, height: height * scale}}>
            {children}
          </View>
        </ScrollView>
      </ScrollView>
    </View>
  );
}
