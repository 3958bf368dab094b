it("selects plural forms on an engine without Intl.PluralRules or Intl.Locale", () => {
  Reflect.deleteProperty(Intl, "PluralRules");
  Reflect.deleteProperty(Intl, "Locale");

  jest.isolateModules(() => {
    const { t } = jest.requireActual("../createI18n").createI18n();

    expect([1, 2].map((count) => t("time.hoursAgo", { count }))).toEqual([
      "an hour ago",
      "2 hours ago",
    ]);
  });
});
