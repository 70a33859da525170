import { type ReactElement, useRef, useState } from "react"
import { Image, ScrollView, View } from "react-native"
import { ViewerBar } from "./viewer-bar"

export function PhotoViewer({ uri, title }: { uri: string; title: string }): ReactElement {
  const down = useRef<ScrollView>(null)
  const across = useRef<ScrollView>(null)
  const [zoom, setZoom] = useState(1)
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  return (
    <View className="flex-1">
      <ScrollView
        ref={down}
        tabIndex={0}
        className="flex-1"
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        onContentSizeChange={(_width, height) =>
          down.current?.scrollTo({ y: (height - frame.height) / 2, animated: false })
        }
      >
        <ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          onContentSizeChange={(width) =>
            across.current?.scrollTo({ x: (width - frame.width) / 2, animated: false })
          }
        >
          <Image
            source={{ uri }}
            alt={title}
            accessibilityLabel={title}
            resizeMode="contain"
            className="bg-paper"
            style={{ width: frame.width * zoom, height: frame.height * zoom }}
          />
        </ScrollView>
      </ScrollView>
      <ViewerBar zoom={zoom} onZoom={setZoom} />
    </View>
  )
}
