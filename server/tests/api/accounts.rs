use crate::support::*;

#[sqlx::test]
async fn update_account_keeps_absent_fields(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    user.patch("/me", json!({ "unit": "lb" })).await;

    user.patch("/me", json!({ "defaultRestSec": 120 })).await;

    let expected = json!({ "handle": "user", "unit": "lb", "defaultRestSec": 120 });
    user.get("/me").await.assert_json_contains(&expected);
}

#[sqlx::test]
async fn update_account_trims_text(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user.patch("/me", json!({ "gym": " Eastside\n" })).await;

    response.assert_json_contains(&json!({ "gym": "Eastside" }));
}

#[sqlx::test]
async fn empty_gym_clears_it(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    user.patch("/me", json!({ "gym": "Eastside" })).await;

    let response = user.patch("/me", json!({ "gym": "" })).await;

    response.assert_json_contains(&json!({ "gym": null }));
}

#[sqlx::test]
async fn handle_is_unique_without_regard_to_case(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    app.create_user("lift_ok").await;

    let response = user.patch("/me", json!({ "handle": "LIFT_OK" })).await;

    assert_error(&response, StatusCode::CONFLICT, "handle_taken");
}

#[sqlx::test]
async fn length_counts_code_points(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;

    let response = user
        .patch("/me", json!({ "displayName": "💪".repeat(50) }))
        .await;

    response.assert_status_ok();
}

#[sqlx::test]
async fn update_account_rejects_value_past_its_limit(pool: PgPool) {
    let app = TestApp::new(pool).await;
    let user = app.create_user("user").await;
    let cases = [
        ("handle", json!("ab"), "invalid_length"),
        ("handle", json!("a".repeat(21)), "invalid_length"),
        ("handle", json!("lift ok"), "invalid_character"),
        ("handle", json!("lïft"), "invalid_character"),
        ("displayName", json!("  "), "invalid_length"),
        ("displayName", json!("a".repeat(51)), "invalid_length"),
        ("displayName", json!("a\0b"), "invalid_character"),
        ("gym", json!("a".repeat(81)), "invalid_length"),
        ("defaultRestSec", json!(3601), "out_of_range"),
    ];

    for (field, value, code) in cases {
        let response = user.patch("/me", json!({ field: value })).await;

        let field_error = json!({ "field": field, "code": code });
        response
            .assert_status(StatusCode::UNPROCESSABLE_ENTITY)
            .assert_json_contains(&json!({ "fieldErrors": [field_error] }));
    }
}
