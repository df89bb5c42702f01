import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { Image, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { jpegUri, type Photo } from "@/platform/photos";
import { IconButton, Overlay, Text } from "@/ui";

const MOST_ZOOM = 8;

interface PhotoViewerProps {
  photo: Photo;
  onClose: () => void;
  /** Sits at the top left. */
  action?: ReactNode;
}

/** The photo on the whole screen. Zooming keeps the middle in place, and scrolling moves about. */
export function PhotoViewer({ photo, onClose, action }: PhotoViewerProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const [zoom, setZoom] = useState(1);
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  /** The point in the middle of the frame, as shares of the photo's width and height. */
  const middle = useRef({ x: 0.5, y: 0.5 });

  const scale = zoom * Math.min(frame.width / photo.width, frame.height / photo.height);
  const [width, height] = [photo.width * scale, photo.height * scale];

  function keepMiddle(): void {
    across.current?.scrollTo({ x: middle.current.x * width - frame.width / 2, animated: false });
    down.current?.scrollTo({ y: middle.current.y * height - frame.height / 2, animated: false });
  }

  return (
    <Overlay label="Photo" onClose={onClose}>
      <View className="flex-1 bg-shade" style={{ paddingTop: top, paddingBottom: bottom }}>
        <View className="flex-row items-center gap-1 bg-page px-2 py-1">
          <View className="flex-1 flex-row">{action}</View>
          <IconButton icon="remove" label="Zoom out" repeats disabled={zoom === 1} onPress={() => setZoom(zoom / 2)} />
          <Text role="status" variant="label">
            {zoom}×
          </Text>
          <IconButton
            icon="add"
            label="Zoom in"
            repeats
            disabled={zoom === MOST_ZOOM}
            onPress={() => setZoom(zoom * 2)}
          />
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          scrollEventThrottle={50}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
          onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
            middle.current.x = (contentOffset.x + frame.width / 2) / contentSize.width;
          }}
        >
          <ScrollView
            ref={down}
            tabIndex={0}
            nestedScrollEnabled
            scrollEventThrottle={50}
            style={{ width: Math.max(width, frame.width) }}
            contentContainerClassName="grow items-center justify-center"
            onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
              middle.current.y = (contentOffset.y + frame.height / 2) / contentSize.height;
            }}
          >
            <Image
              testID="zoomed-photo"
              aria-label="The owner's photo"
              source={{ uri: jpegUri(photo.base64) }}
              style={{ width, height }}
              onLayout={keepMiddle}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </Overlay>
  );
}
