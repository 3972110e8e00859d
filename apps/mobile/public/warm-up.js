// A page's first use of storage and of Intl each holds it up while the browser loads their data.
// Here that happens while the page is idle, waiting for the app's script.
new Intl.DateTimeFormat("en-US", { timeZoneName: "longOffset" }).format();
new Intl.Collator().compare("a", "b");
new Intl.NumberFormat().format(0);
new Intl.PluralRules().select(0);
localStorage.key(0);
