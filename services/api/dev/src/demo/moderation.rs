use std::collections::BTreeMap;

use anyhow::{Result, bail};
use chrono::TimeDelta;
use crewgrid_dev::{
    api_client::JsonExt,
    members::{SignedInMember, create_member},
    moderation::{decide_report, report_content, suspend_member},
    socket_client::SocketClient,
};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{Demo, format_email};

#[derive(Deserialize)]
struct ModerationFile {
    members: BTreeMap<String, Value>,
    cases: Vec<DemoCase>,
    suspensions: Vec<DemoSuspension>,
    feedback: Vec<DemoFeedback>,
}

#[derive(Deserialize)]
struct DemoCase {
    author: String,
    target_type: String,
    age_hours: i64,
    /// The request body that creates the target.
    content: Value,
    /// The request body that creates a job's company.
    #[serde(default)]
    company: Value,
    /// Reporter handle and reason. A message is sent to its first reporter.
    reports: Vec<(String, String)>,
    decision: Option<String>,
}

#[derive(Deserialize)]
struct DemoSuspension {
    member: String,
    age_hours: i64,
    reason: String,
}

#[derive(Deserialize)]
struct DemoFeedback {
    member: String,
    age_hours: i64,
    kind: String,
    text: String,
}

pub async fn seed_moderation(demo: &mut Demo) -> Result<()> {
    let file: ModerationFile = toml::from_str(include_str!("../../data/moderation.toml"))?;
    demo.set_clock_back(TimeDelta::days(7));
    for (handle, profile) in file.members {
        let (state, client) = (&demo.instance.state, &demo.instance.client);
        let member = create_member(state, client, &format_email(&handle), profile).await?;
        demo.members.insert(handle, member);
    }
    for case in file.cases {
        seed_case(demo, &case).await?;
    }
    for suspension in file.suspensions {
        demo.set_clock_back(TimeDelta::hours(suspension.age_hours));
        let member = demo.get_member(&suspension.member);
        suspend_member(demo.get_member("moderator"), member, &suspension.reason)
            .await
            .expect_success();
    }
    for feedback in file.feedback {
        demo.set_clock_back(TimeDelta::hours(feedback.age_hours));
        let body = json!({ "kind": feedback.kind, "text": feedback.text, "appVersion": "1.0.0" });
        demo.get_member(&feedback.member)
            .post("/feedback", body)
            .await
            .expect_success();
    }
    Ok(())
}

async fn seed_case(demo: &Demo, case: &DemoCase) -> Result<()> {
    demo.set_clock_back(TimeDelta::hours(case.age_hours));
    let target = create_target(demo, case).await?;

    let mut report = Value::Null;
    for (handle, reason) in &case.reports {
        demo.fakes.clock.advance(TimeDelta::hours(1));
        let reporter = demo.get_member(handle);
        report = report_content(reporter, &case.target_type, target.get_str("id"), reason)
            .await
            .expect_success();
    }
    if let Some(decision) = &case.decision {
        decide_report(demo.get_member("moderator"), &report, decision)
            .await
            .expect_success();
    }
    Ok(())
}

async fn create_target(demo: &Demo, case: &DemoCase) -> Result<Value> {
    let author = demo.get_member(&case.author);
    let content = case.content.clone();
    let path = match case.target_type.as_str() {
        "post" => "/posts".to_owned(),
        "thread" => "/forum/threads".to_owned(),
        "job" => {
            let company = author.post("/companies", case.company.clone()).await;
            format!("/companies/{}/jobs", company.expect_success().get_str("id"))
        }
        "message" => {
            return send_message(author, demo.get_member(&case.reports[0].0), content).await;
        }
        target_type => bail!("target_type must be post, thread, job or message, got {target_type}"),
    };
    Ok(author.post(path, content).await.expect_success())
}

async fn send_message(
    sender: &SignedInMember,
    recipient: &SignedInMember,
    content: Value,
) -> Result<Value> {
    let body = json!({ "recipientId": recipient.id });
    let conversation = sender.post("/conversations", body).await.expect_success();
    let mut socket = SocketClient::connect(sender).await?;
    let message = socket
        .send_message(conversation.get_str("id"), content)
        .await;
    socket.close().await;
    Ok(message)
}
