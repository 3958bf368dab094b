use super::types::{CatalogueCertification, CertificationContent};

/// Finds the entry that has `name` as its name, or else the only one that has it as an alias. Case,
/// punctuation and a leading issuer, as in "OPITO BOSIET", are ignored.
pub fn find_catalogue_entry<'a>(
    catalogue: &'a [CatalogueCertification],
    name: &str,
) -> Option<&'a CatalogueCertification> {
    let key = to_match_key(name);
    let is_match = |entry: &CatalogueCertification, label: &str| {
        key == to_match_key(label) || key == to_match_key(&format!("{} {label}", entry.issuer))
    };
    if let Some(entry) = catalogue.iter().find(|entry| is_match(entry, &entry.name)) {
        return Some(entry);
    }
    let alias_matches: Vec<_> = catalogue
        .iter()
        .filter(|entry| entry.aliases.iter().any(|alias| is_match(entry, alias)))
        .collect();
    match alias_matches[..] {
        [entry] => Some(entry),
        _ => None,
    }
}

/// A catalogue medical is always private. An unlisted name that suggests a medical is private
/// unless its owner says otherwise, because it may also be a course, such as "Medical First Aid".
pub fn is_private(catalogue: &[CatalogueCertification], content: &CertificationContent) -> bool {
    match find_catalogue_entry(catalogue, &content.name) {
        Some(entry) => entry.is_medical || content.is_private.unwrap_or(false),
        None => content
            .is_private
            .unwrap_or_else(|| suggests_medical(catalogue, &content.name)),
    }
}

fn suggests_medical(catalogue: &[CatalogueCertification], name: &str) -> bool {
    let key = to_match_key(name);
    key.contains("medical")
        || catalogue
            .iter()
            .filter(|entry| entry.is_medical)
            .flat_map(|entry| &entry.aliases)
            .any(|alias| key.contains(&to_match_key(alias)))
}

fn to_match_key(text: &str) -> String {
    text.chars()
        .filter(|character| character.is_alphanumeric())
        .flat_map(char::to_lowercase)
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::Category;

    fn create_entry(name: &str, alias: &str) -> CatalogueCertification {
        CatalogueCertification {
            id: name.to_lowercase(),
            name: name.to_owned(),
            issuer: "OPITO".to_owned(),
            aliases: vec![alias.to_owned()],
            validity_months: Some(48),
            satisfies_ids: Vec::new(),
            is_bundle: false,
            is_medical: false,
            category: Category::Upstream,
        }
    }

    #[test]
    fn alias_of_two_entries_matches_neither() {
        let catalogue = [
            create_entry("BOSIET", "survival"),
            create_entry("FOET", "survival"),
        ];

        assert!(find_catalogue_entry(&catalogue, "survival").is_none());
    }

    #[test]
    fn name_takes_precedence_over_another_entrys_alias() {
        let catalogue = [
            create_entry("FOET", "BOSIET"),
            create_entry("BOSIET", "survival"),
        ];

        assert_eq!(
            find_catalogue_entry(&catalogue, "BOSIET").unwrap().id,
            "bosiet"
        );
    }
}
