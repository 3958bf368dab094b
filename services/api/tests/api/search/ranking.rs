use std::collections::HashSet;

use super::{create_employee, create_person, search_people};
use crate::support::*;

#[tokio::test]
async fn name_ranks_above_headline_above_sections_above_a_typo() {
    let app = spawn_app().await;
    let viewer = create_person(&app, "Tom Walls", "").await;
    create_employee(&app, "Kwame", "Deep Wells").await;
    create_person(&app, "Viktor", "Wells Supervisor").await;
    create_person(&app, "Ann Wellsley", "").await;
    create_person(&app, "Grace Wells", "").await;

    let names = search_people(&viewer, "wells").await;

    assert_eq!(
        names,
        [
            "Grace Wells",
            "Ann Wellsley",
            "Viktor",
            "Kwame",
            "Tom Walls"
        ]
    );
}

#[tokio::test]
async fn literal_match_ranks_above_a_synonym_in_both_directions() {
    let app = spawn_app().await;
    let viewer = create_person(&app, "Kwame", "MWD Engineer").await;
    create_person(&app, "Viktor", "Measurement While Drilling Engineer").await;

    assert_eq!(search_people(&viewer, "mwd").await, ["Kwame", "Viktor"]);
    assert_eq!(
        search_people(&viewer, "measurement while drilling").await,
        ["Viktor", "Kwame"]
    );
}

#[tokio::test]
async fn literal_match_ranks_above_an_employer_alias_in_both_directions() {
    let app = spawn_app().await;
    let viewer = create_employee(&app, "Lars", "Ørsted A/S").await;
    create_employee(&app, "Jian", "DONG Energy").await;

    assert_eq!(search_people(&viewer, "orsted").await, ["Lars", "Jian"]);
    assert_eq!(
        search_people(&viewer, "dong energy").await,
        ["Jian", "Lars"]
    );
}

#[tokio::test]
async fn paging_returns_each_match_once_when_a_tier_is_too_large_to_sort() {
    let app = spawn_app().await;
    let viewer = app.create_member().await;
    sqlx::raw_sql(
        "ALTER TABLE stale_member_searches DISABLE TRIGGER USER;
         WITH inserted AS (
             INSERT INTO users (id, email, created_at)
             SELECT gen_random_uuid(), generate_series(1, 1100), now() RETURNING id, email
         )
         INSERT INTO profiles (user_id, name, headline, country, member_type, categories)
         SELECT id, CASE WHEN email::integer <= 70 THEN 'Rigger' ELSE 'Sam' END, 'Rigger', 'GB',
             'professional', '{upstream}'
         FROM inserted;
         SELECT refresh_member_search(ARRAY(SELECT user_id FROM profiles));",
    )
    .execute(&app.state.pool)
    .await
    .unwrap();

    let items = collect_pages(&viewer, "/search/people?q=rigger&limit=50").await;

    let distinct_ids: HashSet<_> = items.iter().map(|item| item.get_str("userId")).collect();
    assert_eq!((items.len(), distinct_ids.len()), (1100, 1100));
    assert!(items[..70].iter().all(|item| item["name"] == "Rigger"));
}
