// A config plugin that makes "Open with" deliver each file exactly once. React Native reads the file from the
// activity's intent whenever the root is mounted.
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const INSERTIONS = [
  {
    // Android repeats the first intent when it restores the activity, or starts it from Recents.
    tag: 'drop-repeated-file',
    anchor: /super\.onCreate\(/,
    newSrc: `    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (intent.scheme == "content" && (savedInstanceState != null || isFromRecents)) intent.setData(null)`,
  },
  {
    // A restored activity receives a new file here before JavaScript has started, and React Native drops the event.
    tag: 'keep-new-file',
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    if (intent.scheme == "content") setIntent(intent)
  }`,
  },
];

/** Throws if `source`, the Kotlin source of MainActivity, lacks an anchor. */
function addIntentHandling(source) {
  return INSERTIONS.reduce(
    (src, insertion) => CodeGenerator.mergeContents({ ...insertion, src, offset: 0, comment: '//' }).contents,
    source,
  );
}

module.exports = function withIntentHandling(config) {
  return withMainActivity(config, (activityConfig) => {
    activityConfig.modResults.contents = addIntentHandling(activityConfig.modResults.contents);
    return activityConfig;
  });
};
