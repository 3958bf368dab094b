//! The status that each kind of caller gets from each company, plan, job and application route.

use std::collections::BTreeSet;

use chrono::TimeDelta;
use serde_json::{Value, json};

use super::fixtures::*;
use crate::{applications::fixtures::*, support::*};

#[derive(Clone, Copy, Debug, PartialEq)]
enum Caller {
    Unauthenticated,
    Member,
    FreeAdmin,
    PremiumAdmin,
    /// An admin of another company, which is on the premium plan.
    OtherAdmin,
}

/// The expected statuses, in the order of `Caller`.
type Statuses = [u16; 5];

/// The routes run in this order on one company, so a row can depend on the state that earlier rows
/// leave. A `#` fragment tells apart two bodies for one route.
#[rustfmt::skip]
const MATRIX: &[(&str, Statuses)] = &[
    ("GET /companies",                                    [401, 200, 200, 200, 200]),
    ("POST /companies",                                   [401, 201, 201, 201, 201]),
    ("GET /me/companies",                                 [401, 200, 200, 200, 200]),
    ("GET /companies/{company}",                          [401, 200, 200, 200, 200]),
    ("PATCH /companies/{company}",                        [401, 403, 200, 200, 403]),
    ("PATCH /companies/{company}#branding",               [401, 403, 403, 200, 403]),
    ("PUT /companies/{company}/follow",                   [401, 200, 200, 200, 200]),
    ("DELETE /companies/{company}/follow",                [401, 200, 200, 200, 200]),
    ("GET /companies/{company}/console",                  [401, 403, 200, 200, 403]),
    ("DELETE /companies/{company}/admins/{admin}",        [401, 403, 204, 204, 403]),
    ("PUT /companies/{company}/admins/{admin}",           [401, 403, 204, 204, 403]),
    ("POST /companies/{company}/verification-requests",   [401, 403, 201, 201, 403]),
    ("GET /moderation/verification-requests",             [401, 403, 403, 403, 403]),
    ("POST /moderation/verification-requests/{request}/approve", [401, 403, 403, 403, 403]),
    ("POST /moderation/verification-requests/{request}/reject",  [401, 403, 403, 403, 403]),
    ("GET /companies/{company}/plan",                     [401, 403, 200, 200, 403]),
    ("GET /moderation/plan-orders",                       [401, 403, 403, 403, 403]),
    ("POST /moderation/plan-orders/{order}/confirm",      [401, 403, 403, 403, 403]),
    ("POST /moderation/plan-orders/{order}/reject",       [401, 403, 403, 403, 403]),
    ("POST /plan-orders/{order}/cancel",                  [401, 403, 200, 200, 403]),
    ("POST /companies/{company}/plan-orders",             [401, 403, 201, 201, 403]),
    ("GET /jobs",                                         [401, 200, 200, 200, 200]),
    ("GET /companies/{company}/jobs",                     [401, 200, 200, 200, 200]),
    ("GET /companies/{company}/managed-jobs?status=open", [401, 403, 200, 200, 403]),
    ("POST /companies/{company}/jobs",                    [401, 403, 201, 201, 403]),
    ("GET /jobs/{job}",                                   [401, 200, 200, 200, 200]),
    ("GET /jobs/{draft}",                                 [401, 404, 200, 200, 404]),
    ("DELETE /jobs/{draft}",                              [401, 404, 204, 204, 404]),
    ("POST /jobs/{job}/duplicate",                        [401, 403, 201, 201, 403]),
    ("PUT /jobs/{job}/save",                              [401, 204, 204, 204, 204]),
    ("DELETE /jobs/{job}/save",                           [401, 204, 204, 204, 204]),
    ("PUT /jobs/{job}/sponsorship",                       [401, 403, 403, 200, 403]),
    ("DELETE /jobs/{job}/sponsorship",                    [401, 403, 200, 200, 403]),
    ("POST /jobs/{job}/applications",                     [401, 201, 403, 403, 201]),
    ("GET /me/applications",                              [401, 200, 200, 200, 200]),
    ("GET /jobs/{job}/applications",                      [401, 403, 403, 200, 403]),
    ("GET /jobs/{job}/applications/ids",                  [401, 403, 403, 200, 403]),
    ("GET /jobs/{job}/applications/export",               [401, 403, 403, 200, 403]),
    ("PATCH /jobs/{job}/applications",                    [401, 403, 403, 200, 403]),
    ("GET /applications/{application}",                   [401, 404, 200, 200, 404]),
    ("GET /media/{cv}",                                   [401, 404, 200, 200, 404]),
    ("PATCH /applications/{application}",                 [401, 404, 403, 200, 404]),
    ("POST /applications/{application}/withdraw",         [401, 404, 403, 403, 404]),
    ("POST /applications/{application}/notes",            [401, 404, 403, 201, 404]),
    ("DELETE /applications/{application}/notes/{note}",   [401, 404, 403, 204, 404]),
    ("PATCH /jobs/{job}",                                 [401, 403, 200, 200, 403]),
    ("POST /jobs/{job}/closure-notices",                  [401, 403, 200, 200, 403]),
];

const COVERED_SEGMENTS: [&str; 5] = [
    "companies",
    "verification-requests",
    "plan-orders",
    "jobs",
    "applications",
];

/// Returns the id for each placeholder of `MATRIX`.
async fn create_records(hiring: &Hiring) -> Value {
    let Hiring {
        app,
        admin,
        company_id,
        job_id,
    } = hiring;
    let applicant = hiring.create_applicant().await;
    json!({
        "company": company_id,
        "admin": add_admin(app, admin, company_id).await.id,
        "order": place_order(admin, company_id, 1).await,
        "job": job_id,
        "draft": create_job(admin, company_id, json!({ "status": "draft" })).await,
        "application": applicant.application_id,
        "cv": applicant.cv_url.trim_start_matches("/media/"),
        "request": uuid::Uuid::nil(),
        "note": uuid::Uuid::nil(),
    })
}

fn build_body(app: &TestApp, route: &str, record_ids: &Value, own_cv_url: &str) -> Value {
    match route {
        "POST /companies" | "PATCH /companies/{company}" => json!({ "name": "Brent Marine" }),
        "PATCH /companies/{company}#branding" => json!({ "brandColor": "#0E7490" }),
        "POST /companies/{company}/verification-requests" => {
            json!({ "website": "nordhav.example", "registrationNumber": "HRB 14521" })
        }
        "POST /companies/{company}/plan-orders" => build_order_body(1),
        "POST /companies/{company}/jobs" => build_job_body(json!({})),
        "PUT /jobs/{job}/sponsorship" => {
            json!({ "sponsoredUntil": app.state.clock.now() + TimeDelta::days(1) })
        }
        "PATCH /jobs/{job}" => json!({ "status": "closed" }),
        "POST /jobs/{job}/applications" => json!({ "cvUrl": own_cv_url }),
        "PATCH /jobs/{job}/applications" => {
            json!({ "status": "reviewed", "applicationIds": [record_ids["application"]] })
        }
        "PATCH /applications/{application}" => json!({ "status": "shortlisted" }),
        "POST /applications/{application}/notes" => json!({ "text": "Call on Monday." }),
        _ => json!({}),
    }
}

async fn assert_statuses(caller: Caller) {
    let hiring = match caller {
        Caller::FreeAdmin => Hiring::create_free().await,
        _ => Hiring::create_premium().await,
    };
    let record_ids = create_records(&hiring).await;
    let member = match caller {
        Caller::FreeAdmin | Caller::PremiumAdmin => hiring.admin.clone(),
        _ => hiring.app.create_member().await,
    };
    if caller == Caller::OtherAdmin {
        create_premium_company(&hiring.app, &member).await;
    }
    let own_cv_url = upload_cv(&member).await;
    let client = match caller {
        Caller::Unauthenticated => &hiring.app.client,
        _ => &member.client,
    };

    for (route, statuses) in MATRIX {
        let (method, path_template) = route.split_once(' ').unwrap();
        let mut path = path_template.to_owned();
        for name in record_ids.as_object().unwrap().keys() {
            path = path.replace(&format!("{{{name}}}"), record_ids.get_str(name));
        }
        let body = build_body(&hiring.app, route, &record_ids, &own_cv_url);
        let request = client.build_request(method.parse().unwrap(), path);
        let response = send_request(request.json(&body)).await;
        assert_eq!(
            response.status, statuses[caller as usize],
            "{route}: {}",
            response.body
        );
    }
}

#[tokio::test]
async fn unauthenticated_caller_gets_the_statuses_of_the_matrix() {
    assert_statuses(Caller::Unauthenticated).await;
}

#[tokio::test]
async fn member_gets_the_statuses_of_the_matrix() {
    assert_statuses(Caller::Member).await;
}

#[tokio::test]
async fn free_admin_gets_the_statuses_of_the_matrix() {
    assert_statuses(Caller::FreeAdmin).await;
}

#[tokio::test]
async fn premium_admin_gets_the_statuses_of_the_matrix() {
    assert_statuses(Caller::PremiumAdmin).await;
}

#[tokio::test]
async fn admin_of_another_company_gets_the_statuses_of_the_matrix() {
    assert_statuses(Caller::OtherAdmin).await;
}

fn remove_parameter_names(route: &str) -> String {
    let route = route.split_once('?').map_or(route, |(start, _)| start);
    let segments = route.split('/').map(|segment| {
        if segment.starts_with('{') {
            "{}"
        } else {
            segment
        }
    });
    segments.collect::<Vec<_>>().join("/")
}

#[test]
fn matrix_covers_every_company_plan_job_and_application_route() {
    let document = json!(crewgrid_api::openapi::build_document());
    let covered_routes: BTreeSet<_> = MATRIX
        .iter()
        .map(|(route, _)| remove_parameter_names(route))
        .collect();

    for (path, operations) in document["paths"].as_object().unwrap() {
        if !path
            .split('/')
            .any(|segment| COVERED_SEGMENTS.contains(&segment))
        {
            continue;
        }
        for method in operations.as_object().unwrap().keys() {
            let route = remove_parameter_names(&format!("{} {path}", method.to_uppercase()));
            assert!(
                covered_routes.contains(&route),
                "MATRIX has no row for {route}"
            );
        }
    }
}
