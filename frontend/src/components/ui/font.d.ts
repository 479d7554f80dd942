/** On the web, Metro gives the font's address. */
declare module '*.ttf' {
  const url: string;
  export default url;
}
