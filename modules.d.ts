declare module '*.sql' {
  const source: string
  export default source
}

declare module '*.ttf' {
  const assetId: number
  export default assetId
}
