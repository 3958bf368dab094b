use anyhow::Result;
use chrono::TimeDelta;
use crewgrid_dev::api_client::JsonExt;
use serde::Deserialize;
use serde_json::json;

use super::Demo;

#[derive(Deserialize)]
struct ForumFile {
    threads: Vec<DemoThread>,
}

#[derive(Deserialize)]
struct DemoThread {
    author: String,
    category: String,
    age_hours: i64,
    title: String,
    body: String,
    /// Author handle and body.
    #[serde(default)]
    replies: Vec<(String, String)>,
    /// An index of `replies`.
    answer_index: Option<usize>,
}

pub async fn seed_forum(demo: &Demo) -> Result<()> {
    let file: ForumFile = toml::from_str(include_str!("../../data/forum.toml"))?;
    for thread in file.threads.iter().rev() {
        demo.set_clock_back(TimeDelta::hours(thread.age_hours));
        create_thread(demo, thread).await;
    }
    Ok(())
}

async fn create_thread(demo: &Demo, thread: &DemoThread) {
    let author = demo.get_member(&thread.author);
    let content =
        json!({ "category": thread.category, "title": thread.title, "body": thread.body });
    let created_thread = author
        .post("/forum/threads", content)
        .await
        .expect_success();
    let path = format!("/forum/threads/{}", created_thread.get_str("id"));

    for (index, (handle, body)) in thread.replies.iter().enumerate() {
        demo.fakes.clock.advance(TimeDelta::minutes(47));
        let reply = demo
            .get_member(handle)
            .post(format!("{path}/replies"), json!({ "body": body }))
            .await
            .expect_success();
        if thread.answer_index == Some(index) {
            author
                .put(format!("{path}/answer"), json!({ "replyId": reply["id"] }))
                .await
                .expect_success();
        }
    }
}
