// What our dependencies import and the app never uses. Metro cannot shake it off, so it is resolved
// to an empty module. To use one of these parts, take it off its list.

const EVERYWHERE = [/\/zod\/.*\/locales\/index\./];

/** A browser downloads all of it before the first post, where a phone just never runs it. */
const ON_THE_WEB = [
  /\/react-native-web\/.*\/Animated(FlatList|SectionList|Image|Text|Mock)\./,
  /\/react-native-web\/.*\/(Animated(DiffClamp|Division|Modulo|Subtraction)|DecayAnimation)\./,
  /\/react-native-screens\//,
  /\/@react-navigation\/elements\/.*\/(Badge|Button|Label|PlatformPressable)\./,
  /\/@react-navigation\/elements\/.*\/Header(BackButton|Background|Button|SearchBar|Title)?\./,
  /\/@react-navigation\/.*\/(BottomTabItem|DrawerRouter|createStaticNavigation|ServerContainer|useLinkProps|createStandardNavigationFactories)\./,
  /\/react-i18next\/.*\/((Icu)?Trans(WithoutContext)?|useSSR|withSSR)\./,
  /\/axios\/lib\/.*\/(fetch|HttpStatusCode|CancelToken)\./,
  /\/css-in-js-utils\/es\/(assignStyle|isUnitlessProperty|cssify\w+|resolveArrayValue)\./,
  /\/react-native-safe-area-context\/.*\/SafeAreaView\./,
  /\/engine\.io-client\/.*\/transports\/(polling|webtransport)/,
  /\/@tanstack\/.*\/(queriesObserver|streamedQuery|createPersister|useSuspense\w+|useQueries)\./,
  /\/@tanstack\/.*\/(HydrationBoundary|PersistQueryClientProvider)\./,
  /\/flash-list\/src\/(benchmark\/|.*\/((Masonry|Grid)LayoutManager|StickyHeaders)\.)/,
  /\/expo-crypto\/build\/aes\//,
  /\/expo-image\/src\/utils\/(thumbhash\/|blurhash\/decode\.)/,
];

exports.isUnused = (file, isWebExport) =>
  [...EVERYWHERE, ...(isWebExport ? ON_THE_WEB : [])].some((pattern) =>
    pattern.test(file.replaceAll('\\', '/')),
  );
