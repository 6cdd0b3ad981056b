// Takes away what Node has and a phone's engine cannot be counted on to have.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.NumberFormat.prototype.formatToParts;
