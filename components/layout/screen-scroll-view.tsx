import { useEffect, useRef, type ComponentRef, type PropsWithChildren } from 'react'
import { Keyboard, ScrollView, TextInput, View } from 'react-native'

/** Room kept below the focused field, for its error, suggestions and the next field. */
const FOCUS_MARGIN = 140

/** The scrolling body of a screen. It keeps the focused field above the keyboard and footer. */
export function ScreenScrollView({ children }: PropsWithChildren) {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const contentRef = useRef<ComponentRef<typeof View>>(null)
  const viewport = useRef({ offset: 0, height: 0 })

  function revealFocusedField() {
    const content = contentRef.current
    if (!content || !Keyboard.isVisible()) return
    TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y, _width, height) => {
      const offset = Math.min(y, y + height + FOCUS_MARGIN - viewport.current.height)
      if (offset > viewport.current.offset) scrollRef.current?.scrollTo({ y: offset })
    })
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedField)
    return () => subscription.remove()
  }, [])

  return (
    <ScrollView
      ref={scrollRef}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        viewport.current.offset = nativeEvent.contentOffset.y
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height
        revealFocusedField()
      }}
    >
      {/* Focus events bubble, which covers moving between fields with the keyboard open. */}
      <View
        ref={contentRef}
        collapsable={false}
        className="grow gap-3 px-4 pb-6 pt-3"
        onFocus={revealFocusedField}
      >
        {children}
      </View>
    </ScrollView>
  )
}
