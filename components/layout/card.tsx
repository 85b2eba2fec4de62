import { Children, Fragment, isValidElement } from 'react'
import { View, type ViewProps } from 'react-native'

interface CardProps extends ViewProps {
  /** Draws a hairline between the children. */
  isDivided?: boolean
}

export function Divider() {
  return <View className="h-px bg-border" />
}

export function Card({ isDivided = false, className = '', children, ...props }: CardProps) {
  return (
    <View
      className={`overflow-hidden rounded-card border border-border bg-card ${className}`}
      {...props}
    >
      {isDivided
        ? Children.toArray(children).map((child, index) => (
            <Fragment key={isValidElement(child) ? child.key : index}>
              {index > 0 && <Divider />}
              {child}
            </Fragment>
          ))
        : children}
    </View>
  )
}
