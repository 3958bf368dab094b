use chrono::TimeDelta;
use crewgrid_api::features::news::IngestNews;
use crewgrid_dev::feed_server::FeedServer;
use serde_json::{Value, json};

use crate::support::*;

/// A server with two configured feeds, "wire" and "digest". Each fails until it has a body.
async fn spawn_news_app() -> (TestApp, FeedServer) {
    let feeds = FeedServer::start().unwrap();
    let feed_urls = vec![feeds.get_feed_url("wire"), feeds.get_feed_url("digest")];
    (
        spawn_app_with(async |config, _| config.news_feed_urls = feed_urls).await,
        feeds,
    )
}

/// Each item is a title, a link path and further elements.
fn publish_items(feeds: &FeedServer, name: &str, items: &[(&str, &str, &str)]) {
    let elements: Vec<_> = items
        .iter()
        .map(|(title, path, extra)| {
            format!(
                "<item><title>{title}</title><link>https://news.example/{path}</link>{extra}</item>"
            )
        })
        .collect();
    feeds.set_feed(
        name,
        format!(
            r#"<rss version="2.0"><channel><title>{name}</title>{}</channel></rss>"#,
            elements.concat()
        ),
    );
}

async fn ingest_and_get(app: &TestApp, path: &str) -> ApiResponse {
    app.run_task(IngestNews::default()).await;
    app.create_member().await.get(path).await
}

async fn ingest_and_list_titles(app: &TestApp) -> Vec<Value> {
    let items = ingest_and_get(app, "/news").await.expect_success();
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item["title"].clone())
        .collect()
}

#[tokio::test]
async fn news_is_empty_when_no_feed_is_configured() {
    assert_eq!(
        ingest_and_get(&spawn_app().await, "/news")
            .await
            .expect_success(),
        json!([])
    );
}

#[tokio::test]
async fn news_returns_503_when_nothing_is_stored_and_the_feeds_fail() {
    let (app, _feeds) = spawn_news_app().await;

    ingest_and_get(&app, "/news")
        .await
        .expect_error(503, "service_unavailable");
}

#[tokio::test]
async fn failing_feed_does_not_affect_another() {
    let (app, feeds) = spawn_news_app().await;
    publish_items(&feeds, "digest", &[("First gas", "a", "")]);

    assert_eq!(ingest_and_list_titles(&app).await, ["First gas"]);
}

#[tokio::test]
async fn edited_headline_updates_its_item() {
    let (app, feeds) = spawn_news_app().await;
    publish_items(&feeds, "wire", &[("Frist gas", "a", "")]);
    app.run_task(IngestNews::default()).await;

    publish_items(&feeds, "wire", &[("First gas", "a", "")]);

    assert_eq!(ingest_and_list_titles(&app).await, ["First gas"]);
}

#[tokio::test]
async fn items_are_identified_by_link_and_not_by_guid() {
    let (app, feeds) = spawn_news_app().await;
    publish_items(
        &feeds,
        "wire",
        &["a", "b", "c", "c"].map(|path| ("Title", path, "<guid>1</guid>")),
    );

    assert_eq!(ingest_and_list_titles(&app).await.len(), 3);
}

#[tokio::test]
async fn item_dated_2099_does_not_stay_on_top() {
    let (app, feeds) = spawn_news_app().await;
    let future_item = (
        "Future",
        "a",
        "<pubDate>Thu, 01 Jan 2099 00:00:00 GMT</pubDate>",
    );
    publish_items(&feeds, "wire", &[future_item]);
    app.run_task(IngestNews::default()).await;

    publish_items(&feeds, "wire", &[future_item, ("Later", "b", "")]);

    assert_eq!(ingest_and_list_titles(&app).await, ["Later", "Future"]);
}

#[tokio::test]
async fn item_is_deleted_ninety_days_after_it_left_its_feed() {
    let (app, feeds) = spawn_news_app().await;
    publish_items(
        &feeds,
        "wire",
        &[("Removed", "a", ""), ("Retained", "b", "")],
    );
    app.run_task(IngestNews::default()).await;
    publish_items(&feeds, "wire", &[("Retained", "b", "")]);
    app.run_task(IngestNews::default()).await;

    app.advance_clock(TimeDelta::days(91));

    assert_eq!(ingest_and_list_titles(&app).await, ["Retained"]);
}

#[tokio::test]
async fn unchanged_feed_is_requested_conditionally() {
    let (app, feeds) = spawn_news_app().await;
    publish_items(&feeds, "wire", &[("First gas", "a", "")]);
    app.run_task(IngestNews::default()).await;

    app.run_task(IngestNews::default()).await;

    assert!(feeds.list_response_statuses().contains(&304));
}

#[tokio::test]
async fn instances_that_start_together_fetch_each_feed_once() {
    let (app, feeds) = spawn_news_app().await;
    let second_instance = app.start_instance().await;

    app.run_pending_tasks().await.unwrap();
    second_instance.run_pending_tasks().await.unwrap();

    assert_eq!(feeds.list_response_statuses().len(), 2);
}

#[tokio::test]
async fn feed_over_ten_mebibytes_is_rejected() {
    let (app, feeds) = spawn_news_app().await;
    publish_items(
        &feeds,
        "wire",
        &[("Large", "a", &" ".repeat(10 * 1024 * 1024))],
    );

    assert_eq!(ingest_and_get(&app, "/news").await.status, 503);
}

#[tokio::test]
async fn source_filter_lists_one_sources_items() {
    let (app, feeds) = spawn_news_app().await;
    publish_items(&feeds, "wire", &[("From the wire", "a", "")]);
    publish_items(&feeds, "digest", &[("From the digest", "b", "")]);

    let items = ingest_and_get(&app, "/news?source=digest")
        .await
        .expect_success();

    assert_eq!(
        json!({ "items": items }).collect_field("title"),
        ["From the digest"]
    );
}
