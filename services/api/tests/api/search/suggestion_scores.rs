//! Compares the suggestion query with the formula, calculated in memory over generated members.

use std::collections::{HashMap, HashSet};

use crewgrid_dev::network::{block_member, connect_members};
use proptest::{
    collection::vec,
    sample::{select, subsequence},
    strategy::{Strategy, ValueTree},
    test_runner::TestRunner,
};
use serde_json::json;

use super::{add_competency, add_education, add_experience};
use crate::support::*;

const MEMBER_COUNT: usize = 72;
const SUGGESTION_COUNT: usize = 20;

/// A name as typed, and its canonical name, which is empty for a name that is no employer.
type NameVariant = (&'static str, &'static str);

const CATEGORIES: &[&str] = &[
    "exploration",
    "human_resources",
    "power_generation",
    "renewable_energy",
    "water_utilities",
    "technology",
    "upstream",
    "downstream",
];
const EMPLOYERS: &[NameVariant] = &[
    ("Equinor", "equinor"),
    ("STATOIL ASA", "equinor"),
    ("Ørsted A/S", "orsted"),
    ("DONG Energy", "orsted"),
    ("Total S.A.", "total"),
    ("TotalEnergies", "total"),
    ("Total Safety", "total safety"),
    ("Brent Marine", "brent"),
    ("Brent Marine Ltd.", "brent"),
    ("Self-employed", ""),
    ("Freelance", ""),
];
const SCHOOLS: &[NameVariant] = &[
    ("École des Mines", "mines"),
    ("ecole des mines", "mines"),
    ("Granite City College", "granite"),
    ("Vestland Polytechnic", "vestland"),
];
const COMPETENCIES: &[&str] = &[
    "Rigging",
    "PLC",
    "SCADA",
    "C",
    "C++",
    "C#",
    "Well control",
    "NDT",
];

#[derive(Debug)]
struct GeneratedProfile {
    categories: Vec<&'static str>,
    employers: Vec<NameVariant>,
    schools: Vec<NameVariant>,
    competencies: Vec<&'static str>,
}

fn generate_profiles() -> Vec<GeneratedProfile> {
    let profile = (
        subsequence(CATEGORIES, 1..=5),
        vec(select(EMPLOYERS), 0..=3),
        vec(select(SCHOOLS), 0..=1),
        subsequence(COMPETENCIES, 0..=3),
    )
        .prop_map(
            |(categories, employers, schools, competencies)| GeneratedProfile {
                categories,
                employers,
                schools,
                competencies,
            },
        );
    vec(profile, MEMBER_COUNT)
        .new_tree(&mut TestRunner::deterministic())
        .unwrap()
        .current()
}

fn count_shared(first: &[&str], second: &[&str]) -> u64 {
    let shared: HashSet<_> = first
        .iter()
        .filter(|item| !item.is_empty() && second.contains(item))
        .collect();
    shared.len() as u64
}

fn count_shared_organizations(first: &[NameVariant], second: &[NameVariant]) -> u64 {
    let list_canonical_names =
        |items: &[NameVariant]| items.iter().map(|item| item.1).collect::<Vec<_>>();
    count_shared(&list_canonical_names(first), &list_canonical_names(second))
}

fn calculate_score(first: &GeneratedProfile, second: &GeneratedProfile) -> u64 {
    3 * count_shared_organizations(&first.employers, &second.employers)
        + 3 * count_shared_organizations(&first.schools, &second.schools)
        + 2 * count_shared(&first.categories, &second.categories)
        + count_shared(&first.competencies, &second.competencies)
}

async fn create_generated_member(app: &TestApp, profile: &GeneratedProfile) -> SignedInMember {
    let member = app
        .create_member_with(json!({ "categories": profile.categories }))
        .await;
    for (employer, _) in &profile.employers {
        add_experience(&member, json!({ "employer": employer })).await;
    }
    for (school, _) in &profile.schools {
        add_education(&member, school).await;
    }
    for name in &profile.competencies {
        add_competency(&member, name).await;
    }
    member
}

#[tokio::test]
async fn suggestions_are_the_top_20_of_the_in_memory_scores() {
    let app = spawn_app().await;
    let profiles = generate_profiles();
    let mut members = Vec::new();
    for profile in &profiles {
        members.push(create_generated_member(&app, profile).await);
    }
    // The members of each group of three are connected or blocked, and so exclude each other.
    for group in members.chunks(3) {
        connect_members(&group[0], &group[1]).await;
        connect_members(&group[1], &group[2]).await;
        block_member(&group[2], &group[0]).await.expect_success();
    }

    for (viewer_index, viewer) in members.iter().enumerate() {
        let scores_by_id: HashMap<String, u64> = (0..MEMBER_COUNT)
            .filter(|index| index / 3 != viewer_index / 3)
            .map(|index| {
                (
                    members[index].id.to_string(),
                    calculate_score(&profiles[viewer_index], &profiles[index]),
                )
            })
            .filter(|(_, score)| *score > 0)
            .collect();
        let mut expected_scores: Vec<u64> = scores_by_id.values().copied().collect();
        expected_scores.sort_by(|first, second| second.cmp(first));
        expected_scores.truncate(SUGGESTION_COUNT);

        let page = viewer.get("/suggestions").await.expect_success();

        let scores: Vec<u64> = page
            .get_items()
            .iter()
            .map(|item| item["score"].as_u64().unwrap())
            .collect();
        let scores_of_ids: Vec<u64> = page
            .collect_field("userId")
            .into_iter()
            .map(|id| scores_by_id[id])
            .collect();
        assert_eq!(scores, expected_scores, "viewer {viewer_index}");
        assert_eq!(scores_of_ids, expected_scores, "viewer {viewer_index}");
    }
}
